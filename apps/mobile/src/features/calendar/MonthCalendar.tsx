import { datesBetween, shiftDate, shiftMonths, type LocalDate } from '@treatment-log/domain';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/Typography';
import { showMonth, showWeekday, WEEKDAYS } from '@/i18n/format';

import { Pager, WEEK_WIDE } from './Pager';
import { startOfWeek, WeekRow, type CalendarProps } from './WeekRow';

interface MonthCalendarProps extends CalendarProps {
  /** Any date in the month shown. */
  within: LocalDate;
  onTurn: (within: LocalDate) => void;
}

export function MonthCalendar({ within, onTurn, ...days }: MonthCalendarProps) {
  const month = within.slice(0, 7);
  const first = `${month}-01`;
  const next = shiftMonths(first, 1);
  const weeks = datesBetween(startOfWeek(first), shiftDate(next, -1)).filter(
    (_, day) => day % 7 === 0,
  );
  return (
    <View style={WEEK_WIDE}>
      <Pager
        by="month"
        atEnd={days.last !== undefined && next > days.last}
        onTurn={(direction) => onTurn(shiftMonths(first, direction))}
      >
        <Typography variant="label">{showMonth(first)}</Typography>
      </Pager>
      <View aria-hidden style={styles.names}>
        {WEEKDAYS.map((weekday) => (
          <Typography key={weekday} variant="small" centered style={styles.name}>
            {showWeekday(weekday, 'narrow')}
          </Typography>
        ))}
      </View>
      <View role="radiogroup" aria-label={showMonth(first)}>
        {weeks.map((start) => (
          <WeekRow key={start} {...days} start={start} month={month} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ names: { flexDirection: 'row' }, name: { flex: 1 } });
