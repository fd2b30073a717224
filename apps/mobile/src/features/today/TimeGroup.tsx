import { isOpen, isRecordable, type Occurrence, type Records } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { HStack, VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { SPACE } from '@/theme/tokens';

import { OccurrenceRow } from './OccurrenceRow';
import { askToRecord } from './show-today';

interface TimeGroupProps {
  title: string;
  occurrences: Occurrence[];
  records: Records;
  now: Date;
}

/** The doses of one time. */
export function TimeGroup({ title, occurrences, records, now }: TimeGroupProps) {
  const { t } = useTranslation();
  const open = occurrences.filter((one) => isOpen(one) && isRecordable(records, one, now));
  return (
    <VStack gap="xs">
      <HStack style={styles.header}>
        <Typography role="heading" variant="strong">
          {title}
        </Typography>
        {open.length > 1 && (
          <PillButton
            compact
            variant={open.some(({ at }) => at <= now) ? 'filled' : 'outlined'}
            icon="checkmark-done"
            title={t('doses.recordAll')}
            about={title}
            onPress={() => askToRecord('take', open)}
          />
        )}
      </HStack>
      <Panel variant="rows">
        {occurrences.map((occurrence) => (
          <OccurrenceRow
            key={occurrence.key}
            occurrence={occurrence}
            records={records}
            now={now}
            quiet={open.length > 1}
          />
        ))}
      </Panel>
    </VStack>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', paddingBottom: SPACE.xs, paddingLeft: SPACE.xs },
});
