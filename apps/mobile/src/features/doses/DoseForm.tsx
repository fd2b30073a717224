import {
  DOSE_STATUSES,
  DOSE_UNITS,
  editDose,
  findById,
  lastTakenDose,
  occurrenceToOffer,
  recordOneOff,
  type DoseEntry,
  type Occurrence,
} from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/Typography';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { choicesOf } from '@/components/fields/Segments';
import { FormChoice } from '@/components/form/FormChoice';
import { FormEntryTime } from '@/components/form/FormEntryTime';
import { FormPage } from '@/components/form/FormPage';
import { FormText } from '@/components/form/FormText';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useNow, useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { NoTreatments } from '@/features/common/NoTreatments';
import { StackPage } from '@/components/StackPage';
import { showDayTime } from '@/i18n/format';

import { CountOverride } from './CountOverride';
import { DeleteDose } from './DeleteDose';
import { doseFormSchema, doseValuesFrom, type CheckedDose, type DoseValues } from './dose-values';
import { announceRecorded } from './announce';
import { SiteField } from './SiteField';
import { TakeSheet } from './TakeSheet';

interface DoseFormProps {
  /** Left out, the form logs a one-off dose. */
  dose?: DoseEntry;
}

export function DoseForm({ dose }: DoseFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const now = useNow();
  const records = useRecords();
  const [offered, setOffered] = useState<Occurrence | null>(null);
  const treatments = records.treatments.filter(
    ({ id, status }) =>
      id === dose?.treatmentId || (status !== 'archived' && (!dose || dose.oneOff)),
  );

  function usualDose(treatmentId = '') {
    const last = lastTakenDose(records, treatmentId);
    return doseValuesFrom({
      treatmentId,
      amount: last?.amount,
      unit: (last ?? findById(treatments, treatmentId))?.unit,
    });
  }
  const form = useCheckedForm<DoseValues, CheckedDose>(
    dose ? doseValuesFrom(dose) : usualDose(treatments.length === 1 ? treatments[0]?.id : ''),
    ({ treatmentId }) => doseFormSchema(findById(treatments, treatmentId)),
  );
  const { control, values, output, setValue } = form;
  const treatment = findById(treatments, values.treatmentId);
  const title = t(dose ? 'doses.editTitle' : 'doses.newTitle');
  if (!dose && treatments.length === 0)
    return (
      <StackPage title={title}>
        <NoTreatments />
      </StackPage>
    );

  const amountTyped = values.amount !== usualDose(values.treatmentId).amount;
  function prefill(treatmentId: string) {
    if (dose || amountTyped) return;
    const { amount, unit } = usualDose(treatmentId);
    setValue('amount', amount);
    setValue('unit', unit);
  }
  const write = (input: CheckedDose) =>
    dose ? editDose(dose.id, input) : recordOneOff(input.treatmentId, input);
  const save = form.handleSubmit((input) =>
    form.save(write(input), dose ? undefined : announceRecorded),
  );
  const offer = !dose && treatment && occurrenceToOffer(records, treatment, output?.at ?? now, now);
  const { at, site, note, amount, unit } = values;

  return (
    <FormPage title={title} status={form.status} onSave={save}>
      <Panel>
        <FormChoice
          control={control}
          name="treatmentId"
          label={t('doses.treatment')}
          columns={2}
          choices={treatments.map(({ id, name }) => ({ value: id, label: name }))}
          onPicked={prefill}
        />
        {dose?.occurrence && (
          <Typography tone="neutral">
            {t('doses.scheduledFor', { when: showDayTime(dose.occurrence, today) })}
          </Typography>
        )}
        {offer && (
          <Notice
            message={t('doses.offer', {
              name: offer.treatment.name,
              when: showDayTime(offer, today),
            })}
            action={{ title: t('doses.offerAction'), onPress: () => setOffered(offer) }}
          />
        )}
        {dose && (
          <FormChoice
            control={control}
            name="status"
            label={t('doses.statusLabel')}
            choices={choicesOf(DOSE_STATUSES, (status) => t(`doses.status.${status}`))}
          />
        )}
        <FormEntryTime control={control} name="at" stored={dose} />
        <FormText control={control} name="amount" inputMode="decimal" label={t('common.amount')} />
        <FormChoice
          control={control}
          name="unit"
          label={t('common.unit')}
          choices={choicesOf(DOSE_UNITS)}
        />
        <CountOverride
          ticked={output && write({ ...output, despiteCount: true })}
          value={values.despiteCount}
          onChange={(ticked) => setValue('despiteCount', ticked)}
        />
        <SiteField control={control} injection={treatment?.form === 'injection'} />
        <FormText
          control={control}
          name="note"
          multiline
          label={t('common.optional', { label: t('common.note') })}
        />
      </Panel>
      {dose && <DeleteDose dose={dose} onDeleted={form.finish} />}
      {offered && (
        <TakeSheet
          occurrence={offered}
          typed={{ at, site, note, ...(amountTyped && { amount, unit }) }}
          onSaved={form.finish}
          onClose={() => setOffered(null)}
        />
      )}
    </FormPage>
  );
}
