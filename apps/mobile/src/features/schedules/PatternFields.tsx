import { PATTERNS } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { Pills } from '@/components/fields/Pills';
import { choicesOf } from '@/components/fields/Segments';
import { FormChoice } from '@/components/form/FormChoice';
import { FormText } from '@/components/form/FormText';
import { useBinding } from '@/components/form/use-binding';
import { showWeekday, WEEKDAYS } from '@/i18n/format';
import { SPACE } from '@/theme/tokens';

import type { CheckedSchedule, ScheduleControl, ScheduleValues } from './schedule-values';

function WeekdaysField({ control }: { control: ScheduleControl }) {
  const { t } = useTranslation();
  const { value, error, pick } = useBinding<ScheduleValues, number[], CheckedSchedule>({
    control,
    name: 'weekdays',
  });
  const choices = WEEKDAYS.map((day) => ({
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

interface PatternFieldsProps {
  control: ScheduleControl;
  pattern: string;
}

/** The pattern, and whatever the chosen one needs. */
export function PatternFields({ control, pattern }: PatternFieldsProps) {
  const { t } = useTranslation();
  const count = (name: 'intervalDays' | 'intervalMonths' | 'onDays' | 'offDays') => (
    <FormText control={control} name={name} inputMode="decimal" label={t(`schedules.${name}`)} />
  );
  return (
    <>
      <FormChoice
        control={control}
        name="pattern"
        columns={2}
        label={t('schedules.pattern')}
        choices={choicesOf(PATTERNS, (name) => t(`schedules.patterns.${name}`))}
      />
      {pattern === 'weekdays' && <WeekdaysField control={control} />}
      {pattern === 'everyNDays' && count('intervalDays')}
      {pattern === 'monthly' && count('intervalMonths')}
      {pattern === 'cycle' && (
        <View style={styles.pair}>
          <View style={styles.half}>{count('onDays')}</View>
          <View style={styles.half}>{count('offDays')}</View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: SPACE.sm },
  half: { flex: 1 },
});
