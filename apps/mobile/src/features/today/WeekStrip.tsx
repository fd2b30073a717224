import {
  agendaFor,
  datesBetween,
  LOOKAHEAD_DAYS,
  shiftDate,
  weekdayOf,
  type LocalDate,
  type Records,
} from '@treatment-log/domain';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/Typography';
import { RoundButton } from '@/components/RoundButton';
import { Tappable } from '@/components/Tappable';
import { showDate, showMonth, showWeekday, spoken } from '@/i18n/format';
import { themedStyles } from '@/theme/palette';
import { RADIUS, SPACE } from '@/theme/tokens';

const MAX_TEXT_SCALE = 1.4;

interface WeekStripProps {
  records: Records;
  today: LocalDate;
  shown: LocalDate;
  onShow: (date: LocalDate) => void;
}

/** Reaches any past day and the next 30. A dot marks a day with doses, filled once all are recorded. */
export function WeekStrip({ records, today, shown, onShow }: WeekStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const last = shiftDate(today, LOOKAHEAD_DAYS);
  const monday = shiftDate(shown, -((weekdayOf(shown) + 6) % 7));
  const sunday = shiftDate(monday, 6);
  const weekLater = shiftDate(shown, 7);
  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        <RoundButton
          icon="chevron-back"
          variant="bare"
          label={t('today.previousWeek')}
          onPress={() => onShow(shiftDate(shown, -7))}
        />
        <Typography variant="label" centered style={styles.month}>
          {showMonth(shown)}
        </Typography>
        <RoundButton
          icon="chevron-forward"
          variant="bare"
          label={t('today.nextWeek')}
          disabled={sunday >= last}
          onPress={() => onShow(weekLater > last ? last : weekLater)}
        />
      </View>
      <View role="radiogroup" aria-label={showMonth(shown)} style={styles.row}>
        {datesBetween(monday, sunday).map((date) => {
          const { occurrences } = agendaFor(records, date);
          const total = occurrences.length;
          const recorded = occurrences.filter(({ dose }) => dose).length;
          const tone = date === today ? 'accent' : 'plain';
          return (
            <Tappable
              key={date}
              role="radio"
              aria-checked={date === shown}
              aria-label={spoken(
                showDate(date, 'long'),
                total ? t('today.recordedOf', { recorded, total }) : t('today.noDoses'),
              )}
              disabled={date > last}
              onPress={() => onShow(date)}
              style={[styles.day, date === shown && styles.chosen]}
            >
              <Typography variant="small" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                {showWeekday(weekdayOf(date), 'narrow')}
              </Typography>
              <Typography variant="strong" tone={tone} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                {Number(date.slice(8))}
              </Typography>
              <View
                style={[styles.dot, total > 0 && (recorded === total ? styles.done : styles.open)]}
              />
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ card, tones }) => ({
  // Seven days of 44 points need more than the column has at 320 wide.
  strip: { marginHorizontal: -SPACE.md, marginTop: -SPACE.sm },
  row: { alignItems: 'center', flexDirection: 'row' },
  month: { flex: 1 },
  day: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    flex: 1,
    paddingVertical: SPACE.xs,
  },
  chosen: { backgroundColor: card, borderColor: tones.accent.ink },
  dot: { borderRadius: RADIUS.pill, height: 7, marginBottom: 2, width: 7 },
  open: { borderColor: tones.neutral.ink, borderWidth: 1 },
  done: { backgroundColor: tones.accent.ink },
}));
