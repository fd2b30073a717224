import {
  datesBetween,
  markOf,
  occurrencesOfAll,
  shiftDate,
  tallyOf,
  weekdayOf,
  type LocalDate,
  type TreatmentHistory,
} from '@treatment-log/domain';
import { StyleSheet, View } from 'react-native';

import { useNow, useToday } from '@/hooks/use-now';
import { firstWeekday } from '@/i18n/format';

import { DayButton } from './DayButton';

export const startOfWeek = (date: LocalDate) =>
  shiftDate(date, -((weekdayOf(date) - firstWeekday + 7) % 7));

export interface CalendarProps {
  /** The treatments whose doses mark the days. */
  histories: readonly TreatmentHistory[];
  chosen: LocalDate | null;
  /** The last date that can be picked. */
  last?: LocalDate;
  onPick: (date: LocalDate) => void;
}

interface WeekRowProps extends CalendarProps {
  start: LocalDate;
  /** In a month, as "2027-01", the days of other months are left blank. */
  month?: string;
}

export function WeekRow({ histories, chosen, last, start, month, onPick }: WeekRowProps) {
  const [now, today] = [useNow(), useToday()];
  return (
    <View style={styles.week}>
      {datesBetween(start, shiftDate(start, 6)).map((date) => {
        if (month && !date.startsWith(month)) return <View key={date} style={styles.blank} />;
        const occurrences = occurrencesOfAll(histories, date);
        const { recorded, total } = tallyOf(occurrences, now);
        return (
          <DayButton
            key={date}
            date={date}
            mark={markOf(occurrences, now)}
            recorded={recorded}
            total={total}
            isToday={date === today}
            chosen={date === chosen}
            withWeekday={!month}
            disabled={last !== undefined && date > last}
            onPick={onPick}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  blank: { borderColor: 'transparent', borderWidth: 1, flex: 1 },
});
