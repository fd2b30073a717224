import { earlierOf, shiftDate, type LocalDate } from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { Pager, WEEK_WIDE } from '@/features/calendar/Pager';
import { startOfWeek, WeekRow, type CalendarProps } from '@/features/calendar/WeekRow';
import { showMonth } from '@/i18n/format';
import { SPACE } from '@/theme/tokens';

import { DatePickerSheet } from './DatePickerSheet';

interface WeekStripProps extends CalendarProps {
  chosen: LocalDate;
  last: LocalDate;
}

export function WeekStrip(props: WeekStripProps) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const { chosen, last, onPick } = props;
  const start = startOfWeek(chosen);
  return (
    <View style={styles.strip}>
      <Pager
        by="week"
        atEnd={shiftDate(start, 7) > last}
        onTurn={(direction) => onPick(earlierOf(shiftDate(chosen, 7 * direction), last))}
      >
        <PillButton
          compact
          variant="text"
          icon="calendar-outline"
          title={showMonth(chosen)}
          about={t('today.pickDate')}
          onPress={() => setPicking(true)}
        />
      </Pager>
      <View role="radiogroup" aria-label={showMonth(chosen)}>
        <WeekRow {...props} start={start} />
      </View>
      {picking && <DatePickerSheet {...props} onClose={() => setPicking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { ...WEEK_WIDE, marginBottom: -SPACE.xs, marginTop: -SPACE.md },
});
