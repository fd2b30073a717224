import {
  dosesOfTreatment,
  findById,
  type DoseEntry,
  type MetricEntry,
  type SymptomEntry,
} from '@treatment-log/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View, VirtualizedList, type ScrollViewProps } from 'react-native';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/components/BlankState';
import { Panel } from '@/components/Panel';
import { RoundButton } from '@/components/RoundButton';
import { Segments, choicesOf } from '@/components/fields/Segments';
import { useRecords } from '@/hooks/use-records';
import { useDockClearance } from '@/components/TabDock';
import { TabPage } from '@/features/common/TabPage';
import { DoseRow } from '@/features/doses/DoseRow';
import { MetricRow } from '@/features/metrics/MetricRow';
import { SymptomRow } from '@/features/symptoms/SymptomRow';
import { COLUMN, SPACE } from '@/theme/tokens';

import { TreatmentFilter } from './TreatmentFilter';

const SEGMENTS = ['symptoms', 'metrics', 'doses'] as const;
const ROWS_ON_A_SCREEN = 8;
type Entry = DoseEntry | MetricEntry | SymptomEntry;

function renderEntry({ item }: { item: Entry }) {
  return (
    <Panel variant="rows">
      {'severity' in item ? (
        <SymptomRow entry={item} />
      ) : 'type' in item ? (
        <MetricRow entry={item} />
      ) : (
        <DoseRow dose={item} />
      )}
    </Panel>
  );
}

/**
 * A browser reports a hidden list as scrolled to the top, and says nothing when it shows it again
 * in its old place. Told of that, the list would draw its rows out of view.
 */
const renderScroller = ({ onScroll, ...props }: ScrollViewProps) => (
  <ScrollView
    {...props}
    onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
  />
);

const Gap = () => <View style={styles.gap} />;

export function LogTab() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('symptoms');
  const [treatmentId, setTreatmentId] = useState('');
  const records = useRecords();
  const filterable = segment === 'doses' && records.treatments.length > 1;
  const only = filterable ? findById(records.treatments, treatmentId) : undefined;
  const entries: readonly Entry[] = only ? dosesOfTreatment(records, only.id) : records[segment];
  const paddingBottom = useDockClearance();
  return (
    <TabPage
      list
      label={t('log.label')}
      title={t('log.title')}
      action={
        <RoundButton
          icon="add"
          variant="filled"
          label={t(`log.add.${segment}`)}
          onPress={() =>
            router.navigate(only ? `/doses/new?treatmentId=${only.id}` : `/${segment}/new`)
          }
        />
      }
    >
      <View style={styles.column}>
        <Segments
          label={t('log.segment')}
          choices={choicesOf(SEGMENTS, (name) => t(`log.segments.${name}`))}
          value={segment}
          onChange={setSegment}
        />
        {filterable && (
          <TreatmentFilter
            treatments={records.treatments}
            chosen={only}
            onChange={setTreatmentId}
          />
        )}
      </View>
      {/* Read from the end, so that years of entries are never copied or reversed. */}
      <VirtualizedList<Entry>
        key={only?.id ?? segment}
        testID="log"
        data={entries}
        getItemCount={() => entries.length}
        getItem={(_data, index) => entries[entries.length - 1 - index] as Entry}
        keyExtractor={({ id }) => id}
        renderItem={renderEntry}
        renderScrollComponent={renderScroller}
        initialNumToRender={ROWS_ON_A_SCREEN}
        windowSize={5}
        ItemSeparatorComponent={Gap}
        ListEmptyComponent={
          <BlankState
            icon="list-outline"
            title={t('log.emptyTitle')}
            message={t('log.emptyMessage')}
          />
        }
        contentContainerStyle={[styles.column, { paddingBottom }]}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN, paddingVertical: SPACE.sm },
  gap: { height: SPACE.sm },
});
