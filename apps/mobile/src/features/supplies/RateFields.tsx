import {
  COMMON_DOSE_UNITS,
  DOSE_UNITS,
  expectedDoses,
  rateCorrection,
  type TreatmentHistory,
  type UseRate,
} from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { choicesOf, Segments } from '@/components/fields/Segments';
import { PillButton } from '@/components/PillButton';
import { numberText, showUnit } from '@/i18n/format';

import { RateOffer } from './RateOffer';
import { SuggestedText } from './SuggestedText';
import type { SupplyFieldsProps } from './supply-schema';
import { suggestFor } from './supply-suggestions';
import { describeUse, inUnitOf } from './supply-words';

interface RateFieldsProps extends SupplyFieldsProps {
  history: TreatmentHistory;
}

/** What a dose takes from the supply. The amount that this is for shows only on request. */
export function RateFields({ control, values, context, history, onSet }: RateFieldsProps) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(!!values.forAmount);
  const { usual, rate, forUnit, suggestions } = suggestFor(values, context);
  const supply = rate && { ...rate, unit: values.unit };
  const { treatment } = history;
  const offered =
    supply && rateCorrection(supply, treatment, expectedDoses(history, context.today));
  const accept = ({ perDoseUse, perAmount }: UseRate) => {
    setExpanded(true);
    onSet({
      perDoseUse: numberText(perDoseUse),
      forAmount: numberText(perAmount?.amount),
      forUnit: perAmount?.unit ?? '',
    });
  };
  const sentences = [
    supply && describeUse(supply, usual),
    context.stored && t('supplies.laterDosesOnly'),
  ];
  const units = new Set([...COMMON_DOSE_UNITS, treatment.unit, usual?.unit, forUnit]);

  return (
    <>
      <SuggestedText
        control={control}
        name="perDoseUse"
        suggestions={suggestions}
        inputMode="decimal"
        label={inUnitOf(values, t('supplies.perDoseUse'))}
        hint={sentences.filter(Boolean).join(' ')}
      />
      {supply && <RateOffer supply={supply} offered={offered ?? null} onAccept={accept} />}
      {expanded ? (
        <>
          <SuggestedText
            control={control}
            name="forAmount"
            suggestions={suggestions}
            inputMode="decimal"
            label={t('common.optional', { label: t('supplies.perAmount') })}
            hint={t('supplies.perAmountHint')}
          />
          <FieldFrame label={t('supplies.perAmountUnit')}>
            <Segments
              label={t('supplies.perAmountUnit')}
              choices={choicesOf(
                DOSE_UNITS.filter((unit) => units.has(unit)),
                (unit) => showUnit(unit, 1),
              )}
              value={forUnit}
              onChange={(unit) => onSet({ forUnit: unit })}
            />
          </FieldFrame>
        </>
      ) : (
        <PillButton
          compact
          variant="text"
          title={t(rate?.perAmount ? 'supplies.changeAmount' : 'supplies.tieToAmount')}
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}
