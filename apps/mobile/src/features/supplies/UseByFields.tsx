import type { LocalDate } from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDate } from '@/components/form/FormDate';
import { FormText } from '@/components/form/FormText';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';

import { describeUseBy } from './forecast-words';
import type { SupplyFieldsProps } from './supply-schema';

interface UseByFieldsProps extends SupplyFieldsProps {
  /** The date that the two fields come to. */
  useBy: LocalDate | null | undefined;
}

/** When a supply was opened and how long it then keeps. They show only on request. */
export function UseByFields({
  control,
  values,
  context: { today },
  useBy,
  onSet,
}: UseByFieldsProps) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(values.openedOn !== '' || values.useWithinDays !== '');
  if (!expanded) {
    return (
      <PillButton
        variant="text"
        icon="calendar-outline"
        title={t('supplies.showDates')}
        onPress={() => {
          setExpanded(true);
          onSet({ openedOn: today });
        }}
      />
    );
  }
  return (
    <Panel>
      <FormDate control={control} name="openedOn" optional label={t('supplies.openedOn')} />
      <FormText
        control={control}
        name="useWithinDays"
        inputMode="numeric"
        label={t('common.optional', { label: t('supplies.useWithinDays') })}
        hint={useBy ? describeUseBy(useBy, today) : t('supplies.useWithinHint')}
      />
    </Panel>
  );
}
