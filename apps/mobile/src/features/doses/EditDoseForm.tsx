import {
  assignDose,
  closeDoseTo,
  DOSE_STATUSES,
  editDose,
  findById,
  findOccurrence,
  instantOnClock,
  isTakingSkipped,
  occurrenceToOffer,
  type DoseEntry,
} from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { choicesOf } from '@/components/fields/Segments';
import { FormChoice } from '@/components/form/FormChoice';
import { FormPage } from '@/components/form/FormPage';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Typography } from '@/components/Typography';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useNow, useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { showDayTime } from '@/i18n/format';

import { announceRecorded } from './announce';
import { DeleteDose } from './DeleteDose';
import { doseFormSchema, doseValuesFrom, type CheckedDose, type DoseValues } from './dose-values';
import { showCloseDose } from './dose-words';
import { DoseDetailFields } from './DoseDetailFields';
import { timeChoiceAt, timeChoiceFor, timeSoFar } from './time-choice';
import { TimeChoiceField } from './TimeChoiceField';
import { TreatmentField } from './TreatmentField';

interface EditDoseFormProps {
  dose: DoseEntry;
}

export function EditDoseForm({ dose }: EditDoseFormProps) {
  const { t } = useTranslation();
  const [now, today] = [useNow(), useToday()];
  const records = useRecords();
  const { scheduleId, occurrence: scheduled } = dose;
  const treatments = records.treatments.filter(
    ({ id, status }) => id === dose.treatmentId || (dose.oneOff && status !== 'archived'),
  );
  const isNewRecording = (status: string) => status === 'taken' && isTakingSkipped(dose, status);
  const form = useCheckedForm<DoseValues, CheckedDose>(doseValuesFrom(dose), (current) =>
    doseFormSchema({
      treatments: [findById(treatments, current.treatmentId)],
      stored: isNewRecording(current.status) ? undefined : dose,
    }),
  );
  const { control, values, output, setValue } = form;
  const treatment = findById(treatments, values.treatmentId);
  const anew = isNewRecording(values.status);

  // The time and reason of a skip are not those of the dose that takes its place.
  function restart(status: string) {
    if (!scheduled || dose.status !== 'skipped') return;
    const taking = isNewRecording(status);
    const due = { date: scheduled.date, at: instantOnClock(scheduled) };
    setValue('time', taking ? timeChoiceFor(due, now) : timeChoiceAt(null));
    if (values.note === (taking ? dose.note : '')) setValue('note', taking ? '' : dose.note);
  }
  const edit = (input: CheckedDose) => editDose(dose.id, { ...input, at: input.time.clock });
  const own =
    anew && scheduled && scheduleId && findOccurrence(records, { ...scheduled, scheduleId });
  const close = own && closeDoseTo(records, own, timeSoFar(values.time, own, now));
  const assignable = dose.oneOff && dose.status === 'taken' && !form.status.dirty;
  const offer =
    assignable && treatment && occurrenceToOffer(records, treatment, new Date(dose.at), now);

  return (
    <FormPage
      title={t('doses.editTitle')}
      status={form.status}
      saveTitle={close ? t('doses.saveAnother') : undefined}
      onSave={form.handleSubmit((input) => form.save(edit(input), announceRecorded))}
    >
      <Panel heading={dose.oneOff ? undefined : treatment?.name}>
        {scheduled ? (
          <Typography tone="neutral">
            {t('doses.scheduledFor', { when: showDayTime(scheduled, today) })}
          </Typography>
        ) : (
          <TreatmentField control={control} treatments={treatments} />
        )}
        {offer && (
          <Notice
            message={t('doses.offer', { when: showDayTime(offer, today) })}
            action={{
              title: t('doses.assign'),
              onPress: () => form.save(assignDose(dose.id, offer), announceRecorded),
            }}
          />
        )}
        <FormChoice
          control={control}
          name="status"
          label={t('doses.statusLabel')}
          choices={choicesOf(DOSE_STATUSES, (status) => t(`doses.status.${status}`))}
          onPicked={restart}
        />
        {close && (
          <Notice
            tone="warning"
            icon="alert-circle-outline"
            message={showCloseDose(close, today)}
          />
        )}
        <TimeChoiceField
          control={control}
          name="time"
          {...(anew ? { scheduled: scheduled ?? undefined } : { stored: dose })}
        />
        <DoseDetailFields
          control={control}
          values={values}
          treatment={treatment}
          full={{}}
          despiteCount={output && edit({ ...output, despiteCount: true })}
        />
      </Panel>
      <DeleteDose dose={dose} onDeleted={form.finish} />
    </FormPage>
  );
}
