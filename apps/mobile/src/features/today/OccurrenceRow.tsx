import {
  dateOf,
  isRecordable,
  lastTakenDose,
  statusOf,
  timeOf,
  type Occurrence,
  type Records,
} from '@treatment-log/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { HStack, VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { StatusBadge } from '@/components/StatusBadge';
import { doseBadge } from '@/features/doses/dose-words';
import { useToday } from '@/hooks/use-now';
import { dotted, showAgo, showAmount, showDayTime, showInstant, spoken } from '@/i18n/format';
import { SPACE } from '@/theme/tokens';

interface OccurrenceRowProps {
  occurrence: Occurrence;
  records: Records;
  now: Date;
  onRecord: (how: 'take' | 'skip', occurrence: Occurrence) => void;
}

export function OccurrenceRow({ occurrence, records, now, onRecord }: OccurrenceRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { treatment, dose, date } = occurrence;
  const status = statusOf(occurrence, now);
  const when = date === dateOf(now) ? occurrence.time : showDayTime(occurrence, today);
  const summary = dotted(when, showAmount(dose ?? occurrence.version));

  if (dose) {
    const takenAt =
      dose.takenAt &&
      (dateOf(dose.takenAt) === date ? timeOf(dose.takenAt) : showInstant(dose.takenAt, today));
    return (
      <View testID="occurrence">
        <ListRow
          title={treatment.name}
          captions={[summary, dotted(takenAt && t('doses.takenAt', { when: takenAt }), dose.site)]}
          badges={[doseBadge(status)]}
          onPress={() => router.navigate(`/doses/${dose.id}`)}
        />
      </View>
    );
  }

  const last = lastTakenDose(records, treatment.id);
  const about = spoken(treatment.name, when);
  return (
    <HStack testID="occurrence" gap="xs" style={styles.row}>
      <VStack gap="xs" style={styles.words}>
        <Typography variant="strong">{treatment.name}</Typography>
        <HStack gap="xs">
          <Typography variant="caption" tone="plain">
            {summary}
          </Typography>
          <StatusBadge {...doseBadge(status)} />
        </HStack>
        <Typography variant="small">
          {last ? t('doses.lastTaken', { ago: showAgo(last.at, now) }) : t('doses.neverTaken')}
        </Typography>
      </VStack>
      {isRecordable(records, occurrence, now) && (
        <HStack gap="xs" style={styles.actions}>
          <PillButton
            compact
            variant="text"
            title={t('doses.skip')}
            about={about}
            onPress={() => onRecord('skip', occurrence)}
          />
          <PillButton
            compact
            variant={status === 'upcoming' ? 'outlined' : 'filled'}
            title={t('doses.taken')}
            about={about}
            onPress={() => onRecord('take', occurrence)}
          />
        </HStack>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', paddingVertical: SPACE.md },
  words: { flexBasis: 116, flexGrow: 1, flexShrink: 1 },
  actions: { maxWidth: '100%' },
});
