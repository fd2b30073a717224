// See README.md in this folder.
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  type RecordOf,
} from '../model/records';
import { mapInSteps, stretch, type Work } from '../work';
import { combineById, combineFields } from './combine';
import { mergeDoses } from './doses';
import { gatherCopies, withSources } from './gather';
import { withoutSources } from './holdings';
import { inListOrder } from './order';
import { mergeSchedules } from './schedules';
import { mergeStock } from './stock';
import { combineTreatments } from './treatments';
import { listingOf } from './twins';
import { lacksAnOwner } from './uses';
import { wholeSide } from './whole-side';

const TIME = ['at', 'utcOffset'] as const;
const READING = ['type', 'value', 'systolic', 'diastolic', 'pulse', 'unit'] as const;
const RATE = ['unit', 'perDoseUse', 'perAmount'] as const;

/** One record for each thing, out of its copies, in the order of its list. */
function* combineCopies(copies: Collections, sides: readonly Collections[]): Work<Collections> {
  const listings = <Name extends CollectionName>(name: Name) =>
    sides.map((side) => listingOf<RecordOf<Name>>(side[name]));

  const treatments = combineById(copies.treatments, combineTreatments);
  const schedules = inListOrder(
    mergeSchedules(copies.schedules, listings('schedules')),
    listings('schedules'),
  );
  const doses = mergeDoses(copies.doses, { treatments, schedules }, listings('doses'));
  const combined: Collections = {
    ...copies,
    treatments,
    schedules,
    doses: yield* stretch(0, 0.7, doses),
    supplies: combineById(copies.supplies, (same) => combineFields(same, [RATE])),
    symptoms: combineById(copies.symptoms, (same) => combineFields(same, [TIME])),
    metrics: combineById(copies.metrics, (same) => combineFields(same, [TIME, READING])),
  };

  // Doses of one instant lose their order while one has a twin, so no side's stands.
  const sort = (name: CollectionName) => [
    name,
    inListOrder<{ id: string }>(combined[name], name === 'doses' ? [] : listings(name)),
  ];
  return Object.fromEntries(yield* stretch(0.7, 1, mapInSteps(COLLECTION_NAMES, sort, 1)));
}

function* workOutRecords(copies: Collections, sides: readonly Collections[], replay: boolean) {
  const combined = yield* stretch(0, 0.8, combineCopies(copies, sides));
  return yield* stretch(0.8, 1, mergeStock(combined, sides, replay));
}

/**
 * One side's records worked out again from their copies, once their stamps have moved. Stock that
 * `carrying` has and no recount explains is kept.
 */
export function* recombine(side: Collections, carrying: Collections[] = []): Work<Collections> {
  const sides = [withoutSources(side)];
  const { copies } = yield* gatherCopies(sides, true);
  return yield* mergeStock(yield* combineCopies(copies, sides), carrying, true);
}

export interface MergeRules {
  /** Off while part of our ledger cannot be read, as stock could not be worked out from it. */
  replay?: boolean;
  /** A treatment or supply that outlasts its deletion on one side then keeps its parts on all. */
  asOneDevice?: boolean;
}

/** The records of all sides as one set, the same whichever side comes first. */
export function* mergeLists(
  given: readonly Collections[],
  { replay = true, asOneDevice = given.some(lacksAnOwner) }: MergeRules,
): Work<Collections> {
  const sides = given.map(withoutSources);
  yield 0;
  const gathering = gatherCopies(asOneDevice ? sides : given, asOneDevice);
  const { copies, holdings } = yield* stretch(0, 0.4, gathering);
  const merged =
    (yield* stretch(0.4, 0.4, wholeSide(sides, copies))) ??
    (yield* stretch(0.4, 0.9, workOutRecords(copies, sides, replay)));
  return asOneDevice ? merged : yield* stretch(0.9, 1, withSources(merged, holdings));
}
