import { LIMITS } from '@treatment-log/domain';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VStack } from '@/components/Stacks';
import { ErrorLine } from '@/components/ErrorLine';
import { PillButton } from '@/components/PillButton';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { Pills } from '@/components/fields/Pills';
import { useBinding } from '@/components/form/use-binding';
import { showWeekday } from '@/i18n/format';

import type { CheckedSchedule, ScheduleValues } from './schedule-values';
import { MONDAY_FIRST } from './schedule-words';

const SUGGESTED_TIMES = ['08:00', '20:00', '12:00', '16:00', '22:00', '06:00'];

interface RepeatFieldProps {
  control: Control<ScheduleValues, unknown, CheckedSchedule>;
}

export function WeekdaysField({ control }: RepeatFieldProps) {
  const { t } = useTranslation();
  const { value, error, pick } = useBinding<ScheduleValues, number[], CheckedSchedule>({
    control,
    name: 'weekdays',
  });
  const choices = MONDAY_FIRST.map((day) => ({
    value: day,
    label: showWeekday(day),
    spokenLabel: showWeekday(day, 'long'),
  }));
  return (
    <FieldFrame label={t('schedules.weekdays')} error={error}>
      <Pills
        label={t('schedules.weekdays')}
        choices={choices}
        chosen={value}
        onToggle={(day) =>
          pick(value.includes(day) ? value.filter((other) => other !== day) : [...value, day])
        }
      />
    </FieldFrame>
  );
}

export function TimesField({ control }: RepeatFieldProps) {
  const { t } = useTranslation();
  const {
    value: times,
    error,
    pick,
  } = useBinding<ScheduleValues, string[], CheckedSchedule>({ control, name: 'times' });
  const unused = SUGGESTED_TIMES.find((time) => !times.includes(time));
  return (
    <VStack>
      {times.map((time, index) => (
        <DateTimeField
          key={index}
          mode="time"
          label={t('schedules.timeNumber', { number: index + 1 })}
          value={time}
          invalid={!!error}
          onChange={(changed) => pick(times.map((other, at) => (at === index ? changed : other)))}
          remove={
            times.length > 1 && {
              label: t('schedules.removeTime', { number: index + 1 }),
              onPress: () => pick(times.filter((_, at) => at !== index)),
            }
          }
        />
      ))}
      {error && <ErrorLine message={error} />}
      {unused && times.length < LIMITS.timesPerDay && (
        <PillButton
          compact
          variant="outlined"
          icon="add"
          title={t('schedules.addTime')}
          onPress={() => pick([...times, unused])}
        />
      )}
    </VStack>
  );
}
