import {
  dateOf,
  isOpen,
  nextOnAgenda,
  tallyOf,
  type DayAgenda,
  type LocalDate,
  type Occurrence,
  type Records,
} from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { ProgressRing } from '@/components/ProgressRing';
import { Typography } from '@/components/Typography';
import { showDayTime } from '@/i18n/format';
import { SPACE } from '@/theme/tokens';

import { pickDay } from './show-today';

interface DaySummaryProps {
  records: Records;
  date: LocalDate;
  agenda: DayAgenda;
  earlier: Occurrence[];
  now: Date;
}

export function DaySummary({ records, date, agenda, earlier, now }: DaySummaryProps) {
  const { t } = useTranslation();
  const today = dateOf(now);
  const { recorded, total, waiting } = tallyOf(agenda.occurrences, now);

  function headline() {
    const others = agenda.otherDoses.length;
    if (total === 0 && others > 0 && earlier.length === 0)
      return t('today.othersRecorded', { count: others });
    if (total === 0 && earlier.length > 0) return t('today.earlierOnly', { count: earlier.length });
    if (total === 0 && agenda.occurrences.length > 0) return t('today.nothingDue');
    if (total === 0) return t(date === today ? 'today.nothingToday' : 'today.nothingOnDay');
    if (date > today && recorded === 0) return t('today.scheduled', { count: total });
    return t('today.recordedOf', { recorded, total });
  }
  function stillToDo() {
    const count = waiting + earlier.length;
    if (count > 0 && total > 0) return t('today.waiting', { count });
    const next = agenda.occurrences.find(isOpen) ?? nextOnAgenda(records, today);
    return next
      ? t('today.next', { name: next.treatment.name, when: showDayTime(next, today) })
      : t('today.noUpcoming');
  }
  return (
    <Panel variant="rows">
      <View style={styles.row}>
        <ProgressRing
          share={total && recorded / total}
          icon={total > 0 && recorded === total ? 'checkmark' : 'time-outline'}
        />
        <View style={styles.words}>
          <Typography variant="strong">{headline()}</Typography>
          {date === today ? (
            <Typography variant="caption">{stillToDo()}</Typography>
          ) : (
            <View style={styles.back}>
              <PillButton
                compact
                variant="text"
                title={t('today.backToToday')}
                onPress={() => pickDay(today)}
              />
            </View>
          )}
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.lg, paddingVertical: SPACE.sm },
  words: { flex: 1 },
  // In the caption's place and no taller, so that the week strip stays under the finger.
  back: { alignItems: 'flex-start', marginLeft: -SPACE.sm - 1, marginVertical: -SPACE.md },
});
