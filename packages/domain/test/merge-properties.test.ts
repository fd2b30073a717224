import {
  correctClock,
  findById,
  hasEnded,
  idsOfRecord,
  recordedKeyOf,
  readBackup,
  replaceRecords,
  writeBackup,
  restockSupply,
  slotsOf,
} from './support/domain';
import { slotCoveredBy } from '../src/cover/cover';
import { afterMerging, forThreeDevices, ORDERS, sharedPartOf } from './support/devices';
import {
  CHANGES_TO_SUPPLIES,
  expectEachDoseDrawnOnce,
  expectEachDoseOnce,
  expectStockToAddUp,
  occurrencesInPlay,
  viewOf,
} from './support/invariants';
import type { World } from './support/world';

const all = ([first, ...others]: World[]) => afterMerging(first, others);

const timesOn = ({ records }: World, date: string) =>
  records.schedules.flatMap((schedule) => slotsOf(schedule, date)).length;

test('three devices reach the same records in any order', () => {
  forThreeDevices((devices) => {
    const results = ORDERS.map((order) => sharedPartOf(all(order.map((at) => devices[at]))));
    const [first, ...others] = results;
    for (const records of others) expect(records).toEqual(first);
  });
});

test('merging your own export changes nothing', () => {
  forThreeDevices(([ours]) => {
    ours.run(correctClock);
    expect(sharedPartOf(afterMerging(ours, [ours]))).toEqual(sharedPartOf(ours));
  });
});

test('merging a file twice changes nothing', () => {
  forThreeDevices(([ours, theirs]) => {
    const [once, twice] = [[theirs], [theirs, theirs]].map((files) => afterMerging(ours, files));
    expect(sharedPartOf(twice)).toEqual(sharedPartOf(once));
  });
});

test('the result adds up, shows each dose once, and exports', () => {
  forThreeDevices((devices) => {
    const merged = all(devices);
    expectStockToAddUp(merged);
    expectEachDoseOnce(merged);
    expect(merged.records.schedules.filter((one) => hasEnded(one, one.startDate))).toEqual([]);
    // Only version 1 leaves stock that a recount does not explain.
    expect(merged.records.adjustments.filter(({ carried }) => carried)).toEqual([]);
    expect(merged.exported()).toEqual(merged.records);
  });
});

test('each surviving taken dose has drawn once, and any other not at all', () => {
  forThreeDevices(
    (devices) => {
      const merged = all(devices);
      expectEachDoseDrawnOnce(merged);
      merged.records.doses.forEach(({ id }) => merged.deleteDose(id));
      expectEachDoseDrawnOnce(merged);
    },
    { without: CHANGES_TO_SUPPLIES, stock: 1000 },
  );
});

test('no dose is lost but a deleted one, and none that was recorded is asked for again', () => {
  forThreeDevices((devices) => {
    devices.forEach((device) => device.run(correctClock));
    const merged = all(devices);
    const deleted = new Set(merged.records.deletions.map(({ id }) => id));
    // Of a deleted treatment, a device keeps the doses that it had when it went on using it.
    const deletedAt = findById(merged.records.deletions, merged.treatmentId)?.at ?? '';
    const isLater = ({ createdAt }) => createdAt > deletedAt;
    const inUse = devices.filter(({ records }) => records.doses.some(isLater));
    const isWanted = (dose) =>
      dose && (isLater(dose) || !dose.sources) && !idsOfRecord(dose).some((id) => deleted.has(id));
    const kept = new Set(merged.records.doses.flatMap(idsOfRecord));
    const doses = inUse.flatMap(({ records }) => records.doses).filter(isWanted);
    expect(doses.filter(({ id }) => !kept.has(id))).toEqual([]);

    const recorded = inUse.flatMap(occurrencesInPlay).filter(({ dose }) => isWanted(dose));
    const open = new Set(occurrencesInPlay(merged).flatMap(({ dose, key }) => (dose ? [] : key)));
    const reopened = recorded.filter(({ key, date, dose }) => {
      if (!open.has(key)) return false;
      const entry = merged.records.doses.find((one) => idsOfRecord(one).includes(dose.id));
      // Another device has taken back that it was this occurrence's dose.
      if (entry.oneOff) return false;
      // Corrected to a skip, or to its own day, it is no early dose any more.
      const isVisitor = [dose, entry].some(({ occurrence }) => occurrence.date !== date);
      if (isVisitor && !merged.history.doses.takenEarly.includes(entry)) return false;
      // If its day has lost times, those that are left can all be where unrecorded ones moved to.
      const { date: ownDate, dayTimes, alongside } = entry.occurrence;
      const left = timesOn(merged, ownDate);
      const hasLostTimes = left > 0 && left < dayTimes.length + alongside.length;
      if (hasLostTimes && recordedKeyOf(entry) !== key) return false;
      // Where another side moved its time or its day, a dose follows that side's plan.
      return !slotCoveredBy(merged.history, entry);
    });
    expect(reopened.map(({ key }) => key)).toEqual([]);
  });
});

test('two doses that one device recorded for different occurrences stay two', () => {
  forThreeDevices((devices) => {
    const joined = all(devices).records.doses.filter(({ mergedIds }) => mergedIds);
    for (const entry of joined) {
      for (const [at, { records }] of devices.entries()) {
        const own = records.doses.filter(
          ({ id, occurrence }) =>
            occurrence && id[0] === 'abc'[at] && entry.mergedIds.concat(entry.id).includes(id),
        );
        expect(own.length).toBeLessThan(2);
      }
    }
  });
});

test('replacing shows what the other phone shows, and its undo what ours did', () => {
  forThreeDevices(([ours, theirs]) => {
    theirs.run(correctClock);
    const before = ours.records;
    const { undo } = ours.run(replaceRecords(theirs.exported()));
    expect(sharedPartOf(ours)).toEqual(sharedPartOf(theirs));
    expect(viewOf(ours)).toEqual(viewOf(theirs));
    ours.run(undo);
    expect(ours.records).toEqual(before);
  });
});

test("a copy's restock moves the stock by just that much", () => {
  forThreeDevices(([ours]) => {
    ours.run(correctClock);
    const theirs = ours.copy('d');
    for (const { id } of ours.records.supplies) {
      ours.run(restockSupply(id, 10));
      theirs.run(restockSupply(id, 100));
    }
    const merged = afterMerging(ours, [theirs]);
    for (const { id, quantity } of ours.records.supplies) {
      expect(merged.stock(id)).toBeCloseTo(quantity + 100, 6);
    }
  });
});

test('the export of a merge reads the same with its instants spelled otherwise', () => {
  forThreeDevices((devices) => {
    const { records, now } = all(devices);
    const respelled = writeBackup(records, now).replace(
      /:"(\d{4}-\d\d-\d\d)T([\d:.]+)Z"/g,
      ':"$1 $2+00:00"',
    );
    expect(readBackup(respelled).records).toEqual(records);
  });
});
