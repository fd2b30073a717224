import {
  assignDose,
  clockOf,
  closeDoseTo,
  DOSE_STATUSES,
  editAsDoseOf,
  editDose,
  findById,
  isTakingSkipped,
  occurrenceCoveredBy,
  occurrenceToOffer,
  type DoseEntry,
} from '@treatment-log/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { choicesOf } from '@/components/fields/Segments';
import { FormChoice } from '@/components/form/FormChoice';
import { FormPage } from '@/components/form/FormPage';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { hideSnacksAbout } from '@/components/snackbar-queue';
import { Typography } from '@/components/Typography';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useNow, useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { showDayTime } from '@/i18n/format';

import { announceRecorded } from './announce';
import { CloseDoseNotice } from './CloseDoseNotice';
import { DeleteDose } from './DeleteDose';
import { doseFormSchema, doseValuesFrom, type CheckedDose, type DoseValues } from './dose-values';
import { DoseDetailFields } from './DoseDetailFields';
import { DoseStockWarnings } from './DoseStockWarnings';
import { dosesMeant, NO_TIME_CHOSEN, timeSoFar } from './time-choice';
import { TimeChoiceField } from './TimeChoiceField';
import { TreatmentField } from './TreatmentField';

interface EditDoseFormProps {
  dose: DoseEntry;
}

export function EditDoseForm({ dose }: EditDoseFormProps) {
  const { t } = useTranslation();
  const [now, today] = [useNow(), useToday()];
  const records = useRecords();
  // Undoing its recording here would leave a form for a dose that is gone.
  useEffect(() => hideSnacksAbout(dose.id), [dose.id]);
  const own = occurrenceCoveredBy(records, dose);
  const scheduled = own ?? dose.occurrence;
  const treatments = records.treatments.filter(
    ({ id, status }) => id === dose.treatmentId || (dose.oneOff && status !== 'archived'),
  );
  const isNewRecording = (status: string) => status === 'taken' && isTakingSkipped(dose, status);
  function timingOf({ status, time }: DoseValues) {
    const anew = isNewRecording(status);
    const tapped = own && status === 'taken' ? [own] : [];
    const { rival, meant } = dosesMeant(records, tapped, time, anew ? null : clockOf(dose), now);
    return { anew, target: meant[0], rival, ...(anew ? { scheduled } : { stored: dose }) };
  }
  const form = useCheckedForm<DoseValues, CheckedDose>(doseValuesFrom(dose), (current) =>
    doseFormSchema({
      treatments: [findById(treatments, current.treatmentId)],
      ...timingOf(current),
    }),
  );
  const { control, values, output, setValue } = form;
  const treatment = findById(treatments, values.treatmentId);
  const { anew, target, rival } = timingOf(values);

  // The time and reason of a skip are not those of the dose that takes its place.
  function restart(status: string) {
    if (!isNewRecording('taken')) return;
    const [shown, next] = isNewRecording(status) ? [dose.note, ''] : ['', dose.note];
    setValue('time', NO_TIME_CHOSEN);
    if (values.note === shown) setValue('note', next);
  }
  function edit(checked: CheckedDose) {
    const input = { ...checked, at: checked.time.clock };
    return target && target !== own ? editAsDoseOf(dose, target, input) : editDose(dose.id, input);
  }
  const closeDose =
    anew && target && closeDoseTo(records, target, timeSoFar(values.time, target, now));
  const assignable = dose.oneOff && dose.status === 'taken' && !form.status.dirty;
  const offer =
    assignable && treatment && occurrenceToOffer(records, treatment, new Date(dose.at), now);

  return (
    <FormPage
      title={t('doses.editTitle')}
      status={form.status}
      saveTitle={closeDose ? t('doses.saveAnother') : undefined}
      onSave={form.handleSubmit((input) => form.save(edit(input), announceRecorded))}
    >
      <Panel heading={dose.oneOff ? undefined : treatment?.name}>
        {scheduled ? (
          <Typography tone="neutral">
            {t('doses.scheduledFor', { when: showDayTime(target ?? scheduled, today) })}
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
        {closeDose && <CloseDoseNotice dose={closeDose} />}
        {anew && <DoseStockWarnings values={values} />}
        <TimeChoiceField
          control={control}
          name="time"
          scheduled={scheduled}
          rival={rival}
          stored={anew ? undefined : dose}
        />
        <DoseDetailFields
          onPage
          control={control}
          values={values}
          treatment={treatment}
          saveDespiteCount={output && edit({ ...output, despiteCount: true })}
        />
      </Panel>
      <DeleteDose dose={dose} onDeleted={form.finish} />
    </FormPage>
  );
}
