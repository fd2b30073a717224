import {
  amountBefore,
  closeDoseTo,
  dateOf,
  historyOf,
  isRecordable,
  lastTakenDose,
  likelyTimeOf,
  statusOf,
  type Occurrence,
  type Records,
} from '@treatment-log/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { HStack } from '@/components/Stacks';
import { StatusBadge } from '@/components/StatusBadge';
import { Typography } from '@/components/Typography';
import { doseBadge, showCloseDose, showLastTaken } from '@/features/doses/dose-words';
import { dotted, showAmount, showDayTime, showEntryTime, showTime, spoken } from '@/i18n/format';
import { SPACE } from '@/theme/tokens';

import { askToRecord } from './show-today';

interface OccurrenceRowProps {
  occurrence: Occurrence;
  records: Records;
  now: Date;
  /** Its time has "Record all" as the main action. */
  quiet?: boolean;
}

function Row({ occurrence, records, now, quiet }: OccurrenceRowProps) {
  const { t } = useTranslation();
  const today = dateOf(now);
  const { treatment, dose, date, time } = occurrence;
  const status = statusOf(occurrence, now);
  const when = date === today ? showTime(time) : showDayTime(occurrence, today);
  const summary = dotted(when, showAmount(dose ?? occurrence));

  if (dose) {
    const taken = dose.status === 'taken';
    const takenAt = t('doses.takenAt', { when: showEntryTime(dose, today, date) });
    return (
      <View testID="occurrence">
        <ListRow
          title={treatment.name}
          captions={[summary, taken && dotted(takenAt, dose.site)]}
          excerpt={taken ? undefined : dose.note}
          badges={[doseBadge(status)]}
          onPress={() => router.navigate(`/doses/${dose.id}`)}
        />
      </View>
    );
  }

  const about = spoken(treatment.name, when);
  const close = closeDoseTo(records, occurrence, likelyTimeOf(occurrence, now));
  const before = amountBefore(historyOf(records, treatment), occurrence);
  return (
    <View testID="occurrence" style={styles.row}>
      <HStack gap="xs" style={styles.apart}>
        <Typography variant="strong">{treatment.name}</Typography>
        <Typography variant="caption" tone="plain">
          {summary}
        </Typography>
      </HStack>
      <HStack gap="xs" style={styles.facts}>
        <View style={styles.words}>
          <StatusBadge {...doseBadge(status)} />
          <Typography variant="small">
            {showLastTaken(lastTakenDose(records, treatment.id, now), now)}
          </Typography>
        </View>
        {isRecordable(records, occurrence, now) && (
          <HStack gap="xs" style={styles.actions}>
            <PillButton
              compact
              variant="text"
              title={t('doses.skip')}
              about={about}
              onPress={() => askToRecord('skip', [occurrence])}
            />
            <PillButton
              compact
              variant={
                !quiet && !close && (status === 'due' || status === 'overdue')
                  ? 'filled'
                  : 'outlined'
              }
              title={t('doses.taken')}
              about={about}
              onPress={() => askToRecord('take', [occurrence])}
            />
          </HStack>
        )}
      </HStack>
      {before && (
        <Typography variant="caption" tone="accent">
          {t('doses.amountWas', { from: showAmount(before) })}
        </Typography>
      )}
      {close && (
        <Typography variant="caption" tone="warning">
          {showCloseDose(close, today)}
        </Typography>
      )}
    </View>
  );
}

/** An occurrence is made anew whenever its own treatment's records change, and no others matter. */
export const OccurrenceRow = memo(
  Row,
  (a, b) => a.occurrence === b.occurrence && a.now === b.now && a.quiet === b.quiet,
);

const styles = StyleSheet.create({
  row: { gap: SPACE.xs, paddingVertical: SPACE.md },
  apart: { justifyContent: 'space-between' },
  facts: { justifyContent: 'flex-end' },
  words: { alignItems: 'flex-start', gap: SPACE.xs, flexBasis: 104, flexGrow: 1, flexShrink: 1 },
  actions: { maxWidth: '100%' },
});
