import { weekdayOf, type DayMark, type LocalDate } from '@treatment-log/domain';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { t } from '@/i18n';
import { showDate, showWeekday, spoken } from '@/i18n/format';
import { themedStyles } from '@/theme/palette';
import { RADIUS, type Tone } from '@/theme/tokens';

const MAX_TEXT_SCALE = 1.4;
const MARK_SIZE = 13;

/** They differ in shape, never in colour alone. */
const MARKS: Record<Exclude<DayMark, 'none'>, { name: IconName; tone: Tone }> = {
  complete: { name: 'checkmark-circle', tone: 'success' },
  partial: { name: 'contrast', tone: 'accent' },
  missed: { name: 'remove', tone: 'warning' },
  ahead: { name: 'ellipse-outline', tone: 'neutral' },
};

interface DayButtonProps {
  date: LocalDate;
  mark: DayMark;
  recorded: number;
  total: number;
  isToday: boolean;
  chosen: boolean;
  withWeekday?: boolean;
  disabled?: boolean;
  onPick: (date: LocalDate) => void;
}

export const DayButton = memo(function DayButton(props: DayButtonProps) {
  const styles = useStyles();
  const { date, mark, recorded, total, chosen } = props;
  const tally =
    mark === 'ahead'
      ? t('today.scheduled', { count: total })
      : t('today.recordedOf', { recorded, total });
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={spoken(showDate(date, 'long'), mark === 'none' ? t('today.noDoses') : tally)}
      disabled={props.disabled}
      onPress={() => props.onPick(date)}
      style={[styles.day, chosen && styles.chosen]}
    >
      {props.withWeekday && (
        <Typography variant="small" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {showWeekday(weekdayOf(date), 'narrow')}
        </Typography>
      )}
      <Typography
        variant={props.isToday || chosen ? 'strong' : 'body'}
        tone={props.isToday ? 'accent' : 'plain'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {Number(date.slice(8))}
      </Typography>
      {mark === 'none' ? (
        <View style={styles.noMark} />
      ) : (
        <Icon {...MARKS[mark]} size={MARK_SIZE} />
      )}
    </Tappable>
  );
});

const useStyles = themedStyles(({ card, tones }) => ({
  day: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    flex: 1,
    paddingBottom: 4,
    paddingTop: 2,
  },
  chosen: { backgroundColor: card, borderColor: tones.accent.ink },
  noMark: { height: MARK_SIZE },
}));
