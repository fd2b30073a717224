import { editsOf } from '../edit-log';
import type { LoggedEdit, Tracked } from '../model/fields';
import type { Collections } from '../model/records';

/** Gives the stamp that takes the place of one on the record with this id. */
export type Restamp = (stamp: string, id: string) => string;

/** An edit keeps the time by which other copies know it. */
function movedTo(at: string, edit: LoggedEdit): LoggedEdit {
  if (at === edit.at) return edit;
  const { stampedAt = edit.at, ...rest } = edit;
  return { ...rest, at, ...(stampedAt !== at && { stampedAt }) };
}

type FieldsOf<Item> = (record: Item, move: (stamp: string) => string) => Partial<Item>;

/** Moves the records that a wrong clock touched, and the copies that they were merged from. */
function restampEach<Item extends Tracked>(
  list: readonly Item[],
  restamp: Restamp,
  fieldsOf?: FieldsOf<Item>,
): Item[] {
  return list.map((record) => {
    const { id, createdAt, updatedAt, mergedFrom } = record;
    const move = (stamp: string) => restamp(stamp, id);
    const copies = mergedFrom && restampEach(mergedFrom as Item[], restamp, fieldsOf);
    const hasMovedCopy = copies?.some((copy, at) => copy !== mergedFrom?.[at]);
    if (!hasMovedCopy && move(updatedAt) === updatedAt && move(createdAt) === createdAt)
      return record;
    const edits = editsOf(record).map((edit) => movedTo(move(edit.at), edit));
    return {
      ...record,
      ...fieldsOf?.(record, move),
      createdAt: move(createdAt),
      updatedAt: move(updatedAt),
      ...(edits.length > 0 && { edits }),
      ...(copies && { mergedFrom: copies }),
    };
  });
}

/** The dates that go with a moved record's stamps. */
export type DatesOf = {
  [Name in 'treatments' | 'schedules' | 'supplies']?: FieldsOf<Collections[Name][number]>;
};

/** The time of a dose, symptom or metric is what the user saw and saved, and stays. */
export function restamped(records: Collections, restamp: Restamp, dates: DatesOf): Collections {
  const restampLines = <Line extends { id: string; at: string }>(lines: readonly Line[]) =>
    lines.map((line) => {
      const at = restamp(line.at, line.id);
      return at === line.at ? line : { ...line, at };
    });
  return {
    treatments: restampEach(records.treatments, restamp, dates.treatments),
    schedules: restampEach(records.schedules, restamp, dates.schedules),
    supplies: restampEach(records.supplies, restamp, dates.supplies).map((supply) => {
      const countedAt = supply.countedAt && restamp(supply.countedAt, supply.id);
      return countedAt === supply.countedAt ? supply : { ...supply, countedAt };
    }),
    doses: restampEach(records.doses, restamp, ({ draws }, move) => ({
      draws: draws.map((draw) => ({
        ...draw,
        ...(draw.despiteCount && { despiteCount: move(draw.despiteCount) }),
        ...(draw.afterCount && { afterCount: move(draw.afterCount) }),
      })),
    })),
    adjustments: restampLines(records.adjustments),
    symptoms: restampEach(records.symptoms, restamp),
    metrics: restampEach(records.metrics, restamp),
    deletions: restampLines(records.deletions),
  };
}
