import { dateOf, earlierOf, instantOf } from '../calendar';
import { accept, type Command } from '../change';
import { changedAt, editsOf } from '../edit-log';
import { difference } from '../difference';
import type { Tracked } from '../model/fields';
import type { Collections } from '../model/records';
import { finish } from '../work';
import { pullPauses, pullVersions } from './pull-dates';
import { findIsland, mayBeAhead, type Stamped } from './stamps';

type Pull = (stamp: string) => string;

/** Pulls back the records that a wrong clock touched, and the copies that they were merged from. */
function pullEach<Item extends Tracked>(
  list: readonly Item[],
  pull: Pull,
  pullFields: (record: Item) => Partial<Item> = () => ({}),
): Item[] {
  return list.map((record) => {
    const { createdAt, updatedAt, mergedFrom } = record;
    if (pull(updatedAt) === updatedAt && pull(createdAt) === createdAt) return record;
    const edits = editsOf(record).map((edit) =>
      pull(edit.at) === edit.at ? edit : { stampedAt: edit.at, ...edit, at: pull(edit.at) },
    );
    return {
      ...record,
      ...pullFields(record),
      createdAt: pull(createdAt),
      updatedAt: pull(updatedAt),
      ...(edits.length > 0 && { edits }),
      ...(mergedFrom && { mergedFrom: pullEach(mergedFrom as Item[], pull, pullFields) }),
    };
  });
}

function pulledBack(records: Collections, pull: Pull, now: Date): Collections {
  const pullLines = <Line extends { at: string }>(lines: readonly Line[]) =>
    lines.map((line) => (pull(line.at) === line.at ? line : { ...line, at: pull(line.at) }));
  const supplies = pullEach(records.supplies, pull, ({ createdAt, stockedFrom }) => ({
    stockedFrom: earlierOf(stockedFrom, instantOf(dateOf(pull(createdAt)), '00:00').toISOString()),
  }));
  const doses = pullEach(records.doses, pull, ({ draws }) => ({
    draws: draws.map((draw) =>
      draw.despiteCount ? { ...draw, despiteCount: pull(draw.despiteCount) } : draw,
    ),
  }));
  return {
    treatments: pullEach(records.treatments, pull, (one) => ({
      pauses: pullPauses(one, pull, now),
    })),
    schedules: pullEach(records.schedules, pull, (schedule) => {
      const endSetAt = changedAt(schedule, (field) => field === 'endDate');
      return pullVersions(schedule, pull(endSetAt) === endSetAt ? null : dateOf(endSetAt), now);
    }),
    supplies: supplies.map((supply) => {
      const countedAt = supply.countedAt && pull(supply.countedAt);
      return countedAt === supply.countedAt ? supply : { ...supply, countedAt };
    }),
    doses,
    adjustments: pullLines(records.adjustments),
    symptoms: pullEach(records.symptoms, pull),
    metrics: pullEach(records.metrics, pull),
    deletions: pullLines(records.deletions),
  };
}

/**
 * The records as if no clock had been ahead. Its changes keep their order, and whatever has
 * happened since outranks them. The time of a dose, symptom or metric is what the user saw and
 * saved, and stays.
 */
export function withTrueClock<Side extends Stamped>(records: Side, now: Date): Side {
  const { stamps, after } = findIsland(records, now);
  if (stamps.length === 0) return records;
  const pulled = new Map(
    stamps.map((stamp, at) => [stamp, new Date(after + 1 + at).toISOString()]),
  );
  return { ...records, ...pulledBack(records, (stamp) => pulled.get(stamp) ?? stamp, now) };
}

/** Cheap while the clock has been right, so it can run before every command. */
export const correctClock: Command = (records, { now }) => {
  const corrected = mayBeAhead(records, now) ? withTrueClock(records, now) : records;
  return accept(corrected === records ? {} : finish(difference(records, corrected)));
};
