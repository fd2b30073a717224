import { LIMITS } from '@treatment-log/domain';
import type { UseFormSetValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorLine } from '@/components/ErrorLine';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { TickBox } from '@/components/fields/TickBox';
import { useBinding } from '@/components/form/use-binding';
import { PillButton } from '@/components/PillButton';
import { VStack } from '@/components/Stacks';

import { AmountsFields } from './AmountsFields';
import type { CheckedSchedule, ScheduleControl, ScheduleValues } from './schedule-values';

const SUGGESTED_TIMES = ['08:00', '20:00', '12:00', '16:00', '22:00', '06:00'];

interface TimesFieldsProps {
  control: ScheduleControl;
  values: ScheduleValues;
  setValue: UseFormSetValue<ScheduleValues>;
}

/** The times of day and, for those who ask, an amount for each. */
export function TimesFields({ control, values, setValue }: TimesFieldsProps) {
  const { t } = useTranslation();
  const binding = useBinding<ScheduleValues, string[], CheckedSchedule>({ control, name: 'times' });
  const { value: times, error, pick } = binding;
  const { perTime } = values;
  const unused = SUGGESTED_TIMES.find((time) => !times.includes(time));

  /** Keeps the amounts of the schedule and of each step in line with the times. */
  function reshape(change: (amounts: string[]) => string[]) {
    setValue('amounts', change(values.amounts));
    values.steps.forEach(({ amounts }, step) => setValue(`steps.${step}.amounts`, change(amounts)));
  }
  function setPerTime(on: boolean) {
    if (on) reshape(([first = '', ...others]) => [first, ...others.map((own) => own || first)]);
    setValue('perTime', on, { shouldDirty: true });
  }
  function add(time: string) {
    reshape((amounts) => [...amounts, '']);
    pick([...times, time]);
  }
  function remove(place: number) {
    const without = (list: string[]) => list.filter((_, at) => at !== place);
    const left = without(times);
    // An amount that stands for all times stays, whichever time goes.
    reshape(perTime ? without : (amounts) => [amounts[0] ?? '', ...without(amounts).slice(1)]);
    if (left.length === 1) setPerTime(false);
    pick(left);
  }
  return (
    <VStack>
      {times.map((time, place) => (
        <DateTimeField
          key={place}
          mode="time"
          label={t('schedules.timeNumber', { number: place + 1 })}
          value={time}
          invalid={!!error}
          onChange={(changed) => pick(times.map((other, at) => (at === place ? changed : other)))}
          remove={
            times.length > 1 && {
              label: t('schedules.removeTime', { number: place + 1 }),
              onPress: () => remove(place),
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
          onPress={() => add(unused)}
        />
      )}
      {times.length > 1 && (
        <TickBox label={t('schedules.perTime')} value={perTime} onChange={setPerTime} />
      )}
      {perTime && <AmountsFields control={control} values={values} />}
    </VStack>
  );
}
