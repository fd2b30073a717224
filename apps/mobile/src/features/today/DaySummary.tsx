import { dateOf, nextOnAgenda, type Occurrence, type Records } from '@treatment-log/domain';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/Typography';
import { Panel } from '@/components/Panel';
import { ProgressRing } from '@/components/ProgressRing';
import { useToday } from '@/hooks/use-now';
import { showDayTime } from '@/i18n/format';
import { SPACE } from '@/theme/tokens';

interface DaySummaryProps {
  records: Records;
  /** Today's. */
  occurrences: Occurrence[];
  now: Date;
}

export function DaySummary({ records, occurrences, now }: DaySummaryProps) {
  const { t } = useTranslation();
  const today = useToday();
  const total = occurrences.length;
  const open = occurrences.filter(({ dose }) => !dose);
  const recorded = total - open.length;
  const waiting = open.filter(({ at }) => at <= now).length;

  function outlook() {
    if (waiting > 0) return t('today.waiting', { count: waiting });
    const next = open[0] ?? nextOnAgenda(records, dateOf(now));
    return next
      ? t('today.next', { name: next.treatment.name, when: showDayTime(next, today) })
      : t('today.noUpcoming');
  }
  return (
    <Panel>
      <View style={styles.row}>
        <ProgressRing
          share={total && recorded / total}
          icon={total > 0 && open.length === 0 ? 'checkmark' : 'time-outline'}
        />
        <View style={styles.words}>
          <Typography variant="heading">
            {total ? t('today.recordedOf', { recorded, total }) : t('today.nothingToday')}
          </Typography>
          <Typography variant="caption">{outlook()}</Typography>
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.lg },
  words: { flex: 1, gap: SPACE.xs },
});
