import { laterOf } from '../calendar';
import { isScheduled } from '../model/dose';
import { COLLECTION_NAMES, type CollectionName, type Collections } from '../model/records';
import { recordedKeyOf } from '../patterns/slots';
import { hasEnded } from '../patterns/versions';
import { exact } from '../units';

export type RecordFault =
  | 'repeatedId'
  | 'repeatedOccurrence'
  | 'missingTreatment'
  | 'missingSupply'
  | 'foreignSchedule'
  | 'unbalancedStock'
  | 'tooMany';

export const idsOf = (list: readonly { id: string }[]) => new Set(list.map(({ id }) => id));

/** What each supply's adjustments add up to. */
export function ledgerTotals(adjustments: Collections['adjustments']) {
  const totals = new Map<string, number>();
  for (const { supplyId, delta } of adjustments) {
    totals.set(supplyId, exact((totals.get(supplyId) ?? 0) + delta));
  }
  return totals;
}

function firstRepeat<Item>(list: readonly Item[], keyOf: (item: Item) => string | null) {
  const seen = new Set<string>();
  return list.findIndex((item) => {
    const key = keyOf(item);
    return key !== null && seen.size === seen.add(key).size;
  });
}

/** Far more than anyone enters by hand, and few enough for Today to open. */
const MOST = {
  treatments: 1000,
  schedules: 1000,
  supplies: 1000,
  runningSchedules: 200,
  dosesADay: 2000,
};

function firstTooMany({ schedules }: Collections) {
  const latest = schedules.map(({ saved }) => saved.date).reduce(laterOf, '');
  const running = schedules.filter((schedule) => !hasEnded(schedule, latest));
  return schedules.findIndex((schedule) => schedule === running[MOST.runningSchedules]);
}

function firstOnCrowdedDay({ doses }: Collections) {
  const counts = new Map<string, number>();
  return doses.findIndex(({ occurrence, at }) => {
    const date = occurrence?.date ?? at.slice(0, 10);
    const count = (counts.get(date) ?? 0) + 1;
    counts.set(date, count);
    return count > MOST.dosesADay;
  });
}

/** The first record at odds with the others. A dose may outlive its schedule and its supplies. */
export function findBrokenRecord(records: Collections) {
  const treatments = idsOf(records.treatments);
  const supplies = idsOf(records.supplies);
  const owners = new Map(records.schedules.map(({ id, treatmentId }) => [id, treatmentId]));
  const totals = ledgerTotals(records.adjustments);

  const findings: [RecordFault, CollectionName, number][] = [];
  for (const name of COLLECTION_NAMES) {
    findings.push(['repeatedId', name, firstRepeat<{ id: string }>(records[name], ({ id }) => id)]);
  }
  for (const name of ['treatments', 'schedules', 'supplies'] as const) {
    findings.push(['tooMany', name, records[name].length > MOST[name] ? MOST[name] : -1]);
  }
  for (const name of ['schedules', 'doses', 'supplies'] as const) {
    const index = records[name].findIndex(({ treatmentId: id }) => id && !treatments.has(id));
    findings.push(['missingTreatment', name, index]);
  }
  findings.push(
    ['tooMany', 'schedules', firstTooMany(records)],
    ['tooMany', 'doses', firstOnCrowdedDay(records)],
    [
      'missingSupply',
      'adjustments',
      records.adjustments.findIndex((a) => !supplies.has(a.supplyId)),
    ],
    [
      'foreignSchedule',
      'doses',
      records.doses.findIndex(
        ({ scheduleId, treatmentId }) =>
          (owners.get(scheduleId ?? '') ?? treatmentId) !== treatmentId,
      ),
    ],
    [
      'repeatedOccurrence',
      'doses',
      firstRepeat(records.doses, (dose) => (isScheduled(dose) ? recordedKeyOf(dose) : null)),
    ],
    [
      'unbalancedStock',
      'supplies',
      records.supplies.findIndex(({ id, quantity }) => (totals.get(id) ?? 0) !== quantity),
    ],
  );

  const found = findings.find(([, , index]) => index >= 0);
  return found ? { code: found[0], collection: found[1], index: found[2] } : null;
}
