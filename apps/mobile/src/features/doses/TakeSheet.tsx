import {
  dateOf,
  historyOf,
  nextUnrecorded,
  recordOccurrence,
  needsTimeChosen,
  suppliesOf,
  wallClockOf,
  type Occurrence,
} from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/Typography';
import { Notice } from '@/components/Notice';
import { choicesOf } from '@/components/fields/Segments';
import { FormChoice } from '@/components/form/FormChoice';
import { FormEntryTime } from '@/components/form/FormEntryTime';
import { FormSheet } from '@/components/form/FormSheet';
import { FormText } from '@/components/form/FormText';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { showDayTime } from '@/i18n/format';

import { CountOverride } from './CountOverride';
import {
  doseFormSchema,
  doseValuesFrom,
  WHEN_CHOICES,
  type CheckedDose,
  type DoseValues,
} from './dose-values';
import { announceRecorded } from './announce';
import { namesOf } from './dose-words';
import { SiteField } from './SiteField';

interface TakeSheetProps {
  occurrence: Occurrence;
  /** What the user had already typed for this dose. */
  typed?: Partial<DoseValues>;
  onSaved?: () => void;
  onClose: () => void;
}

/** The confirm sheet. */
export function TakeSheet({ occurrence, typed, onSaved, onClose }: TakeSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const records = useRecords();
  const [opened] = useState(() => new Date());
  const { treatment, amount, unit, dose } = occurrence;
  const earlier = occurrence.date < dateOf(opened);
  // For a gap in an earlier day, "now" is no safe guess.
  const asksWhen = earlier && !typed?.at && needsTimeChosen(occurrence, opened);

  const start = doseValuesFrom({
    ...(dose ?? { amount, unit }),
    treatmentId: treatment.id,
    status: 'taken',
  });
  const form = useCheckedForm<DoseValues, CheckedDose>(
    { ...start, ...typed, when: asksWhen ? '' : 'other' },
    () => doseFormSchema(treatment),
  );
  const { control, values, output, setValue } = form;
  const record = (input: CheckedDose) =>
    recordOccurrence(occurrence, {
      ...input,
      at: input.when === 'scheduled' ? occurrence.at : input.at,
    });
  const save = form.handleSubmit((input) =>
    form.save(record(input), (saved) => {
      announceRecorded(saved);
      onSaved?.();
    }),
  );

  const next = earlier && nextUnrecorded(historyOf(records, treatment), dateOf(opened));
  const empty = namesOf(
    suppliesOf(records, treatment.id).filter((supply) => supply.quantity === 0),
  );
  return (
    <FormSheet title={treatment.name} status={form.status} onSave={save} onClose={onClose}>
      <Typography tone="neutral">
        {t('doses.scheduledFor', { when: showDayTime(occurrence, today) })}
      </Typography>
      {earlier && (
        <Notice
          message={
            next
              ? t('doses.nextScheduled', { when: showDayTime(next, today) })
              : t('doses.noneScheduled')
          }
        />
      )}
      {empty !== '' && <Notice tone="warning" message={t('doses.noStock', { names: empty })} />}
      {asksWhen && (
        <FormChoice
          control={control}
          name="when"
          label={t('doses.when')}
          choices={choicesOf(WHEN_CHOICES, (when) => t(`doses.whenChoice.${when}`))}
          onPicked={(when) => setValue('at', when === 'other' ? wallClockOf(occurrence.at) : null)}
        />
      )}
      {values.when === 'other' && <FormEntryTime control={control} name="at" />}
      <FormText
        control={control}
        name="amount"
        inputMode="decimal"
        label={t('common.withUnit', { label: t('common.amount'), unit: values.unit })}
      />
      <CountOverride
        ticked={output && record({ ...output, despiteCount: true })}
        value={values.despiteCount}
        onChange={(ticked) => setValue('despiteCount', ticked)}
      />
      {(treatment.form === 'injection' || !!start.site || !!typed?.site) && (
        <SiteField control={control} injection={treatment.form === 'injection'} />
      )}
      <FormText
        control={control}
        name="note"
        multiline
        label={t('common.optional', { label: t('common.note') })}
      />
    </FormSheet>
  );
}
