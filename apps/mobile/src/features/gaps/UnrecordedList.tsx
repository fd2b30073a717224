import { closeDoseTo, groupBy, type Occurrence } from '@treatment-log/domain';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { BlankState } from '@/components/BlankState';
import { StackPage } from '@/components/StackPage';
import { VStack } from '@/components/Stacks';
import { useRecords } from '@/hooks/use-records';
import { COLUMN, SPACE } from '@/theme/tokens';

import { SelectAllRow, type TickAction } from './SelectAllRow';
import { UnrecordedActions } from './UnrecordedActions';
import { UnrecordedDay } from './UnrecordedDay';

interface UnrecordedListProps extends PropsWithChildren {
  title: string;
  occurrences: Occurrence[];
  /** Offer to leave them unrecorded. */
  canLeave?: boolean;
}

/** Past doses by day, with nothing ticked. Its children stand above the list. */
export function UnrecordedList({ title, occurrences, canLeave, children }: UnrecordedListProps) {
  const { t } = useTranslation();
  const records = useRecords();
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set());
  const ticked = occurrences.filter(({ key }) => keys.has(key));
  const days = [...groupBy(occurrences, ({ date }) => date)];
  const closeTo = (one: Occurrence) => closeDoseTo(records, one, one.at);

  function tick(some: readonly Occurrence[], on: boolean) {
    const next = new Set(keys);
    for (const { key } of some) next[on ? 'add' : 'delete'](key);
    setKeys(next);
  }
  // A close dose is ticked only by hand.
  const tickAll = (some: readonly Occurrence[], on: boolean) =>
    tick(on ? some.filter((one) => !closeTo(one)) : some, on);
  function actionFor(some: readonly Occurrence[]): TickAction {
    if (some.some((one) => !keys.has(one.key) && !closeTo(one))) return 'tick';
    return some.some(({ key }) => keys.has(key)) ? 'untick' : null;
  }

  return (
    <StackPage
      list
      title={title}
      footer={
        occurrences.length > 0 && (
          <UnrecordedActions
            listed={occurrences}
            ticked={ticked}
            canLeave={canLeave}
            // Or else an Undo would bring its doses back ticked, perhaps out of view.
            onSaved={() => setKeys(new Set())}
          />
        )
      }
    >
      <FlatList
        data={days}
        keyExtractor={([date]) => date}
        initialNumToRender={7}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <VStack gap="lg">
            {children}
            {occurrences.length > 0 && (
              <SelectAllRow
                title={t('gaps.tickedOf', { ticked: ticked.length, total: occurrences.length })}
                action={actionFor(occurrences)}
                onTick={(on) => tickAll(occurrences, on)}
              />
            )}
          </VStack>
        }
        ListEmptyComponent={
          <BlankState icon="checkmark" title={t('gaps.emptyTitle')} message={t('gaps.empty')} />
        }
        renderItem={({ item: [date, doses] }) => (
          <UnrecordedDay
            date={date}
            doses={doses.map((occurrence) => ({
              occurrence,
              ticked: keys.has(occurrence.key),
              close: closeTo(occurrence),
            }))}
            action={actionFor(doses)}
            onTick={tick}
            onTickAll={(on) => tickAll(doses, on)}
          />
        )}
      />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN, gap: SPACE.md, paddingVertical: SPACE.sm },
});
