import {
  byTimeOfDay,
  dateOf,
  isOpen,
  isRecordable,
  type Occurrence,
  type Records,
} from '@treatment-log/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { HStack, VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { showDayTime, spoken } from '@/i18n/format';
import { SPACE } from '@/theme/tokens';

import { OccurrenceRow } from './OccurrenceRow';
import { askToRecord } from './show-today';

interface TimeGroupProps {
  title: string;
  occurrences: Occurrence[];
  records: Records;
  now: Date;
}

function Group({ title, occurrences, records, now }: TimeGroupProps) {
  const { t } = useTranslation();
  const open = occurrences.filter((one) => isOpen(one) && isRecordable(records, one, now));
  const times = byTimeOfDay(open);
  const batches = times.filter((doses) => doses.length > 1);
  return (
    <VStack gap="xs">
      <HStack style={styles.header}>
        <Typography role="heading" variant="strong">
          {title}
        </Typography>
        {batches.map((doses) => {
          // Among several times, each button says which it is for.
          const when = times.length > 1 && doses[0] ? showDayTime(doses[0], dateOf(now)) : null;
          return (
            <PillButton
              key={when}
              compact
              variant={doses.some(({ at }) => at <= now) ? 'filled' : 'outlined'}
              icon="checkmark-done"
              title={spoken(t('doses.recordAll'), when)}
              about={title}
              onPress={() => askToRecord('take', doses)}
            />
          );
        })}
      </HStack>
      <Panel variant="rows">
        {occurrences.map((occurrence) => (
          <OccurrenceRow
            key={occurrence.key}
            occurrence={occurrence}
            records={records}
            now={now}
            quiet={batches.length > 0}
          />
        ))}
      </Panel>
    </VStack>
  );
}

const isUnchanged = (a: TimeGroupProps, b: TimeGroupProps) =>
  a.title === b.title &&
  a.now === b.now &&
  a.occurrences.length === b.occurrences.length &&
  a.occurrences.every((occurrence, place) => occurrence === b.occurrences[place]);

/** The doses of one time, or of all earlier ones. Only their own treatments' records matter. */
export const TimeGroup = memo(Group, isUnchanged);

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', paddingBottom: SPACE.xs, paddingLeft: SPACE.xs },
});
