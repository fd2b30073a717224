// See README.md in this folder.
import type { Tracked } from '../model/fields';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  type RecordOf,
} from '../model/records';
import type { SupplyAdjustment, SupplyItem } from '../model/supply';
import { canonicalText, isSame } from '../same';
import { compareText, groupBy } from '../sorted';
import { mapInSteps, stretch, type Work } from '../work';
import { combineById, combineFields } from './combine';
import { copiesOf, latestCopies } from './copies';
import { deletionTimes, withoutDeleted } from './deletions';
import { mergeDoses } from './doses';
import { inListOrder } from './order';
import { mergeSchedules } from './schedules';
import { isBalancing, mergeStock } from './stock';
import { combineTreatments } from './treatments';
import { holdsJust, listingOf } from './twins';

/** Stock follows from the ledger, so it is no part of a supply's copies. */
const withoutStock = (supply: SupplyItem) => ({ ...supply, quantity: 0, countedAt: null });

/** A line never changes, except that a wrong clock's time is pulled back. */
const earlierLine = (a: SupplyAdjustment, b: SupplyAdjustment) =>
  isSame(a, b) || (compareText(a.at, b.at) || compareText(canonicalText(a), canonicalText(b))) < 0
    ? a
    : b;

function* gatherCopies(sides: readonly Collections[]): Work<Collections> {
  const of = <Item extends Tracked>(pick: (side: Collections) => readonly Item[]) =>
    sides.flatMap(pick).flatMap(copiesOf);
  const lines = sides.flatMap((side) => side.adjustments).filter((line) => !isBalancing(line));
  yield 0;
  const linesById = [...groupBy(lines, ({ id }) => id).values()];
  return {
    adjustments: yield* stretch(
      0,
      0.3,
      mapInSteps(linesById, (same) => same.reduce(earlierLine)),
    ),
    doses: yield* stretch(0.3, 0.8, latestCopies(of((side) => side.doses))),
    symptoms: yield* stretch(0.8, 0.9, latestCopies(of((side) => side.symptoms))),
    metrics: yield* stretch(0.9, 1, latestCopies(of((side) => side.metrics))),
    treatments: yield* stretch(1, 1, latestCopies(of((side) => side.treatments))),
    schedules: yield* stretch(1, 1, latestCopies(of((side) => side.schedules))),
    supplies: yield* stretch(1, 1, latestCopies(of((side) => side.supplies).map(withoutStock))),
    deletions: sides.flatMap((side) => side.deletions),
  };
}

const TIME = ['at', 'utcOffset'] as const;
const READING = ['type', 'value', 'systolic', 'diastolic', 'pulse', 'unit'] as const;
const RATE = ['unit', 'perDoseUse', 'perAmount'] as const;

/** The records of all sides as one set, the same whichever side comes first. */
export function* mergeLists(sides: readonly Collections[], replay: boolean): Work<Collections> {
  const all = yield* stretch(0, 0.4, gatherCopies(sides));
  const copies = withoutDeleted(all, deletionTimes(all.deletions));
  const listings = <Name extends CollectionName>(name: Name) =>
    sides.map((side) => listingOf<RecordOf<Name>>(side[name]));
  yield 0.45;

  const treatments = combineById(copies.treatments, combineTreatments);
  const schedules = inListOrder(
    mergeSchedules(copies.schedules, listings('schedules')),
    listings('schedules'),
  );
  const doses = mergeDoses(
    copies.doses,
    { treatments, schedules },
    listings('doses'),
    listings('schedules'),
  );
  const combined: Collections = {
    ...copies,
    treatments,
    schedules,
    doses: yield* stretch(0.5, 0.8, doses),
    supplies: combineById(copies.supplies, (same) => combineFields(same, [RATE])),
    symptoms: combineById(copies.symptoms, (same) => combineFields(same, [TIME])),
    metrics: combineById(copies.metrics, (same) => combineFields(same, [TIME, READING])),
  };

  // Doses of one instant lose their order while one has a twin, so only a whole side's stands.
  const wholeSides = listings('doses').filter((side) => holdsJust(side, combined.doses));
  const sort = (name: CollectionName) => [
    name,
    inListOrder<{ id: string }>(combined[name], name === 'doses' ? wholeSides : listings(name)),
  ];
  const sorted = yield* stretch(0.8, 0.9, mapInSteps(COLLECTION_NAMES, sort, 1));
  return yield* stretch(0.9, 1, mergeStock(Object.fromEntries(sorted), sides, replay));
}
