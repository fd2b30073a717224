import {
  saveSchedule,
  dateOf,
  dateSchema,
  deleteSchedule,
  DOSE_UNITS,
  endSchedule,
  hasEnded,
  questionBeforeSaving,
  PATTERNS,
  weekdayOf,
  type Schedule,
  type ScheduleDraft,
  type Treatment,
} from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/Typography';
import { Panel } from '@/components/Panel';
import { choicesOf } from '@/components/fields/Segments';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { FormChoice } from '@/components/form/FormChoice';
import { FormDate } from '@/components/form/FormDate';
import { FormPage } from '@/components/form/FormPage';
import { FormText } from '@/components/form/FormText';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useNow } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { DeleteButton } from '@/features/common/DeleteButton';
import { showWeekday } from '@/i18n/format';

import { OverlapSheet } from './OverlapSheet';
import { TimesField, WeekdaysField } from './RepeatFields';
import { scheduleFormSchema, scheduleValuesFrom } from './schedule-values';
import { ScheduleOutlook } from './ScheduleOutlook';

interface ScheduleFormProps {
  treatment: Treatment;
  schedule?: Schedule;
}

export function ScheduleForm({ treatment, schedule }: ScheduleFormProps) {
  const { t } = useTranslation();
  const today = dateOf(useNow());
  const records = useRecords();
  const [askingOverlap, setAskingOverlap] = useState(false);
  const fresh = {
    unit: treatment.unit,
    startDate: today,
    reminders: records.settings.remindersEnabled,
  };
  const form = useCheckedForm(scheduleValuesFrom(schedule ?? fresh), scheduleFormSchema);
  const { control, values, output } = form;

  const rest = {
    treatmentId: treatment.id,
    amountAt: {},
    steps: [],
    intervalMonths: null,
    cycle: null,
  };
  const draft = output && { ...output, ...rest };
  const write = (checked: ScheduleDraft) => saveSchedule(schedule?.id ?? null, checked);
  const others =
    draft && !schedule
      ? (questionBeforeSaving(records, null, draft, {}, new Date())?.about ?? [])
      : [];
  const save = form.handleSubmit((checked) =>
    others.length > 0 ? setAskingOverlap(true) : form.save(write({ ...checked, ...rest })),
  );
  const weekly = values.pattern === 'weekly' && dateSchema.safeParse(values.startDate).success;

  return (
    <FormPage
      title={t(schedule ? 'schedules.editTitle' : 'schedules.add')}
      status={form.status}
      onSave={save}
      preview={draft && <ScheduleOutlook regimen={draft} save={write(draft)} />}
    >
      <Panel heading={treatment.name}>
        {schedule && <Typography variant="caption">{t('schedules.editHint')}</Typography>}
        <FormText control={control} name="amount" inputMode="decimal" label={t('common.amount')} />
        <FormChoice
          control={control}
          name="unit"
          label={t('common.unit')}
          choices={choicesOf(DOSE_UNITS)}
        />
        <FormChoice
          control={control}
          name="pattern"
          columns={2}
          label={t('schedules.pattern')}
          choices={choicesOf(PATTERNS, (pattern) => t(`schedules.patterns.${pattern}`))}
        />
        {values.pattern === 'weekdays' && <WeekdaysField control={control} />}
        {values.pattern === 'everyNDays' && (
          <FormText
            control={control}
            name="intervalDays"
            inputMode="numeric"
            label={t('schedules.interval')}
            hint={t('schedules.intervalHint')}
          />
        )}
        <TimesField control={control} />
        <FormDate
          control={control}
          name="startDate"
          label={t('schedules.startDate')}
          hint={
            weekly &&
            t('schedules.weeklyHint', { weekday: showWeekday(weekdayOf(values.startDate), 'long') })
          }
        />
        <FormDate control={control} name="endDate" optional label={t('schedules.endDate')} />
        <SwitchRow
          label={t('schedules.reminders')}
          value={values.reminders}
          onChange={(on) => form.setValue('reminders', on, { shouldDirty: true })}
        />
      </Panel>
      {schedule && (
        <DeleteButton
          title={t('schedules.deleteTitle')}
          message={t('schedules.deleteMessage')}
          removal={{ command: deleteSchedule(schedule.id), done: t('schedules.deleted') }}
          gentler={
            !hasEnded(schedule, today) && {
              title: t('schedules.endInstead'),
              command: endSchedule(schedule.id),
            }
          }
          onDeleted={form.finish}
        />
      )}
      {draft && askingOverlap && (
        <OverlapSheet
          draft={draft}
          others={others}
          onClose={() => setAskingOverlap(false)}
          onChoose={(command) => {
            setAskingOverlap(false);
            void form.save(command);
          }}
        />
      )}
    </FormPage>
  );
}
