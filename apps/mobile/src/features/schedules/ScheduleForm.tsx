import {
  editablePart,
  historyOf,
  firstStepAfter,
  previewSchedule,
  saveSchedule,
  suppliesOf,
  type Schedule,
  type Treatment,
} from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/fields/SwitchRow';
import { FormDate } from '@/components/form/FormDate';
import { FormPage } from '@/components/form/FormPage';
import { Panel } from '@/components/Panel';
import { Typography } from '@/components/Typography';
import { UnitField } from '@/features/common/EntryFields';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useNow, useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';

import { AmountsFields } from './AmountsFields';
import { DeleteSchedule } from './DeleteSchedule';
import { PatternFields } from './PatternFields';
import { showMissesRemoved, showPreview } from './preview-words';
import { QuantityField } from './QuantityField';
import { QuestionSheet } from './QuestionSheet';
import { draftFrom, scheduleFormSchema, scheduleValuesFrom } from './schedule-values';
import { StartDateField } from './StartDateField';
import { StepFields } from './StepFields';
import { TimesFields } from './TimesFields';
import { useScheduleSave } from './use-schedule-save';

interface ScheduleFormProps {
  treatment: Treatment;
  schedule?: Schedule;
}

export function ScheduleForm({ treatment, schedule }: ScheduleFormProps) {
  const { t } = useTranslation();
  const [now, today] = [useNow(), useToday()];
  const records = useRecords();
  const id = schedule?.id ?? null;
  const start = schedule
    ? editablePart(schedule, today, schedule)
    : { unit: treatment.unit, startDate: today, reminders: records.settings.remindersEnabled };
  const countFrom = (startDate: string) => firstStepAfter(schedule, startDate, today);
  const form = useCheckedForm(scheduleValuesFrom(start), (current) =>
    scheduleFormSchema(current, countFrom(current.startDate)),
  );
  const { control, values, output, setValue } = form;
  const saving = useScheduleSave(records, id, form.save);

  const draft = output && draftFrom(output, treatment.id);
  const preview = draft && previewSchedule(records, saveSchedule(id, draft), now);
  const { schedules, doses } = historyOf(records, treatment);
  const isFirst = schedules.length + suppliesOf(records, treatment.id).length === 0;
  const unbegun =
    schedule &&
    schedule.startDate >= today &&
    !doses.byOccurrence.some(({ scheduleId }) => scheduleId === id);

  return (
    <FormPage
      title={t(schedule ? 'schedules.editTitle' : 'schedules.add')}
      status={form.status}
      onSave={form.handleSubmit((checked) =>
        saving.attempt(draftFrom(checked, treatment.id), checked.quantity),
      )}
      preview={preview ? showPreview(draft, preview) : []}
      warning={preview ? showMissesRemoved(preview) : false}
    >
      <Panel heading={treatment.name}>
        {schedule && <Typography variant="caption">{t('schedules.editHint')}</Typography>}
        {!values.perTime && (
          <AmountsFields
            control={control}
            values={values}
            autoFocus={!schedule && !form.status.dirty}
          />
        )}
        <UnitField control={control} name="unit" form={treatment.form} />
        <PatternFields control={control} pattern={values.pattern} />
        <TimesFields control={control} values={values} setValue={setValue} />
        <StartDateField
          control={control}
          values={values}
          setValue={setValue}
          plannedStart={unbegun ? schedule.startDate : undefined}
        />
        <FormDate control={control} name="endDate" optional label={t('schedules.endDate')} />
        {isFirst && <QuantityField control={control} values={values} treatment={treatment} />}
        <SwitchRow
          label={t('schedules.reminders')}
          value={values.reminders}
          onChange={(on) => form.edit('reminders', on)}
        />
      </Panel>
      <StepFields control={control} values={values} countFrom={countFrom(values.startDate)} />
      {schedule && <DeleteSchedule schedule={schedule} onDeleted={form.finish} />}
      {saving.open && <QuestionSheet {...saving.open} records={records} />}
    </FormPage>
  );
}
