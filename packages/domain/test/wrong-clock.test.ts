import {
  correctClock,
  countSupply,
  editSupply,
  endSchedule,
  lastTakenDose,
  onTrueClock,
  pauseTreatment,
  recordOneOff,
  replaceRecords,
  restockSupply,
  resumeTreatment,
  saveSchedule,
} from './support/domain';
import { doseInput, step } from './support/drafts';
import { merged, twoPhones } from './support/two-phones';
import { local, type World } from './support/world';

const A_YEAR_AHEAD = '2028-01-06 07:00';

const putRight = (world: World, moment = '01-06 07:00') => world.at(moment).run(correctClock);

describe('after a resume, an edit and a count with the clock a year ahead', () => {
  function ahead() {
    const { a, supply, schedule } = twoPhones({ amount: 10 });
    a.takeOnTime('01-04 08:00');
    a.at('01-05 07:00').run(pauseTreatment(a.treatmentId));
    const older = a.copy('c');
    a.at(A_YEAR_AHEAD).run(resumeTreatment(a.treatmentId));
    a.editSchedule(schedule, { amount: 5 });
    a.run(countSupply(supply, 30));
    return { phone: a, file: a.copy(), older, supply, schedule };
  }

  test('Today asks for the new amount with a reminder, and taking it leaves 29, merged too', () => {
    const { phone, file, older } = ahead();
    putRight(phone);
    expect([phone.rows(), phone.reminders()[0]]).toEqual([['08:00 upcoming'], '01-06 08:00']);
    expect(phone.plan('01-04', '01-06')).toEqual(['01-04 10', '01-06 5']);
    phone.takeOnTime('01-06 08:00');
    expect(phone.stock()).toBe(29);
    for (const other of [file, older]) {
      const after = merged(phone, other, '01-09 07:00');
      expect([after.stock(), after.plan('01-06', '01-07')]).toEqual([29, ['01-06 5', '01-07 5']]);
    }
  });

  test('what is done once it is right outranks an export from then', () => {
    const { phone, file, supply, schedule } = ahead();
    putRight(phone);
    phone.at('01-07 07:00').editSchedule(schedule, { amount: 2 });
    phone.run(countSupply(supply, 12));
    const after = merged(phone, file, '01-08 07:00');
    expect([after.stock(), after.plan('01-08', '01-08')]).toEqual([12, ['01-08 2']]);
  });

  test('a phone that imports that export is put right too', () => {
    const { file, older } = ahead();
    older.at('01-06 07:00').run(replaceRecords(file.exported()));
    older.takeOnTime('01-06 08:00');
    expect([older.plan('01-06', '01-06'), older.stock()]).toEqual([['01-06 5'], 29]);
  });

  test('the next command puts it right by itself', () => {
    const { phone, supply } = ahead();
    phone.at('01-06 07:00').run(onTrueClock(restockSupply(supply, 1)));
    expect(phone.records.adjustments.at(-1)).toMatchObject({ reason: 'restock', delta: 1 });
    expect([phone.rows(), phone.stock()]).toEqual([['08:00 upcoming'], 31]);
  });
});

describe('once a clock that was ahead is right', () => {
  test('a supply added under it is drawn on', () => {
    const { a } = twoPhones();
    const supply = a.at(A_YEAR_AHEAD).addSupply(20);
    putRight(a);
    a.takeOnTime('01-06 08:00');
    expect(a.stock(supply)).toBe(19);
  });

  test('a supply that was only edited under it keeps its opening count after a dose', () => {
    const { a } = twoPhones();
    const dose = a.takeOnTime('01-04 08:00');
    const supply = a.at('01-04 09:00').addSupply(20);
    const { stockedFrom } = a.supply(supply);
    expect(stockedFrom > a.dose(dose).at).toBe(true);
    a.at(A_YEAR_AHEAD).run(editSupply(supply, { name: 'Spare' }));
    putRight(a, '01-04 10:00');
    expect(a.supply(supply).updatedAt < a.now.toISOString()).toBe(true);
    expect(a.supply(supply).stockedFrom).toBe(stockedFrom);
    a.deleteDose(dose);
    a.take('01-04 08:00', { at: local('01-04 08:00') });
    expect(a.stock(supply)).toBe(20);
  });

  test('a count made two hours ahead does not swallow the next dose', () => {
    const { a, supply } = twoPhones();
    a.at('01-04 09:30').run(countSupply(supply, 30));
    putRight(a, '01-04 07:30');
    a.takeOnTime('01-04 08:00');
    expect(a.stock()).toBe(29);
  });

  test('steps that had only seemed to pass are still to come', () => {
    const { a, schedule } = twoPhones({ steps: [step('01-08', 5)] });
    a.at(A_YEAR_AHEAD).editSchedule(schedule, { times: ['09:00'] });
    putRight(a);
    expect([a.unrecorded(), a.plan('01-07', '01-08')]).toEqual([['09:00'], ['01-07 1', '01-08 5']]);
  });

  test('so is a step that a merge under it took from the other side', () => {
    const { a, b, schedule } = twoPhones();
    b.at('01-05 07:00').editSchedule(schedule, { steps: [step('01-08', 5)] });
    a.at(A_YEAR_AHEAD).editSchedule(schedule, { times: ['09:00'] });
    a.merge(b);
    putRight(a);
    expect([a.unrecorded(), a.plan('01-07', '01-08')]).toEqual([['09:00'], ['01-07 1', '01-08 5']]);
    expect(merged(a, a.copy(), '01-06 08:00').records.schedules).toEqual(a.records.schedules);
  });

  test('a schedule that replaced another from "today" does so from today', () => {
    const { a } = twoPhones();
    a.at(A_YEAR_AHEAD).addSchedule({ amount: 2 }, { endEarlier: true });
    putRight(a);
    expect(a.plan('01-05', '01-07')).toEqual(['01-05 1', '01-06 2', '01-07 2']);
  });

  test('a schedule that was ended "today" ends today', () => {
    const { a, schedule } = twoPhones();
    a.at(A_YEAR_AHEAD).run(endSchedule(schedule));
    putRight(a);
    expect(a.plan('01-06', '01-08')).toEqual(['01-06 1']);
  });

  test('a dose saved under it is not the last one taken, and hides no missed dose', () => {
    const { a } = twoPhones({ pattern: 'weekly' });
    a.at(A_YEAR_AHEAD).takeOneOff();
    putRight(a);
    expect(lastTakenDose(a.records, a.treatmentId, a.now)).toBeUndefined();
    expect(a.earlier()).toEqual(['01-04 08:00 overdue']);
  });

  test('a dose that a later count included is not drawn again by a merge', () => {
    const { a, b, supply } = twoPhones();
    a.at(A_YEAR_AHEAD).takeOneOff();
    a.run(countSupply(supply, 30));
    putRight(a);
    b.takeOnTime('01-06 08:00');
    expect(merged(a, b, '01-06 09:00').stock()).toBe(29);
  });
});

describe('a clock that is behind', () => {
  function tenDays() {
    const { a, supply, schedule } = twoPhones();
    for (let day = 10; day < 20; day++) a.takeOnTime(`01-${day} 08:00`);
    a.editSchedule(schedule, { amount: 2 });
    a.run(countSupply(supply, 30));
    return { a, schedule };
  }

  test.each(['1970-01-01 00:00', '2026-06-01 12:00', '01-15 12:00'])(
    'at %s rewrites nothing',
    (moment) => {
      const { a } = tenDays();
      const before = a.records;
      putRight(a, moment);
      a.merge(a);
      expect(a.records).toEqual(before);
    },
  );

  describe('at 1970', () => {
    const reset = (world: World) => Object.assign(world, { now: new Date(0) });
    beforeEach(() => setZone('America/New_York'));

    test('lets a pause and an edit leave the past alone', () => {
      const { a, schedule } = tenDays();
      const [before, draft] = [a.adherence(), a.draftOf(schedule, { amount: 3 })];
      reset(a).run(onTrueClock(pauseTreatment(a.treatmentId)));
      a.run(onTrueClock(saveSchedule(schedule, draft)));
      a.at('01-19 09:00').run(resumeTreatment(a.treatmentId));
      expect([a.adherence(), a.plan('01-18', '01-18')]).toEqual([before, ['01-18 1']]);
    });

    test('gives no dose a time that it did not have', () => {
      const { a } = tenDays();
      expect(reset(a).refusal(onTrueClock(recordOneOff(a.treatmentId, doseInput())))).toBe(
        'tooLongAgo',
      );
    });

    test('leaves a pause that still exports', () => {
      const { a } = tenDays();
      reset(a).run(pauseTreatment(a.treatmentId));
      expect(a.exported().treatments[0].pauses).toEqual([{ from: '1969-12-31', resumed: null }]);
    });
  });
});

test('an edit of an older dose with the clock ahead does not outrank a later deletion', () => {
  const { a } = twoPhones();
  const dose = a.takeOnTime('01-04 08:00');
  a.takeOnTime('01-05 08:00');
  const b = a.copy();
  a.at(A_YEAR_AHEAD).editDose(dose, { note: 'Sore' });
  putRight(a);
  b.at('01-06 07:30').deleteDose(dose);
  a.takeOnTime('01-06 08:00');
  expect(merged(a, b, '01-06 09:00').dose(dose)).toBeUndefined();
});

test('a dose entered with the clock ahead is in a later count, so deleting it returns nothing', () => {
  const { a, supply } = twoPhones();
  const dose = a.at(A_YEAR_AHEAD).takeOneOff();
  putRight(a);
  a.run(countSupply(supply, 7));
  a.deleteDose(dose);
  expect(a.stock()).toBe(7);
});

describe('a clock that is ahead a second time', () => {
  test('leaves a dose from in between before a count from then', () => {
    const { a, supply } = twoPhones();
    a.at(A_YEAR_AHEAD).run(restockSupply(supply, 1));
    putRight(a);
    const dose = a.takeOnTime('01-06 08:00');
    a.at('2028-01-06 09:00').run(onTrueClock(countSupply(supply, 7)));
    putRight(a, '01-06 10:00');
    a.deleteDose(dose);
    expect(a.stock()).toBe(7);
  });

  test('keeps the draw of a skip that was taken in between, after a count', () => {
    const { a, b, supply } = twoPhones();
    const dose = a.skip('01-04 08:00');
    a.at(A_YEAR_AHEAD).run(countSupply(supply, 7));
    putRight(a);
    a.merge(b);
    a.editDose(dose, { status: 'taken' });
    a.at('2028-01-06 09:00').run(correctClock);
    putRight(a, '01-06 10:00');
    expect(a.stock()).toBe(6);
  });

  test("leaves a dose before the other side's count, although its time was edited then", () => {
    const { a, b, supply } = twoPhones();
    const dose = a.takeOnTime('01-04 08:00');
    b.at('01-05 07:00').run(countSupply(supply, 7));
    a.at(A_YEAR_AHEAD).editDose(dose, { at: a.now });
    putRight(a);
    a.merge(b);
    a.at('2028-01-06 09:00').run(correctClock);
    putRight(a, '01-06 10:00');
    expect(a.stock()).toBe(7);
  });

  test('leaves each step once in a schedule edited in between', () => {
    const { a, supply, schedule } = twoPhones({ steps: [step('02-01', 2)] });
    a.at(A_YEAR_AHEAD).run(restockSupply(supply, 1));
    putRight(a, '01-04 09:00');
    a.editSchedule(schedule, { times: ['09:00'] });
    a.at('2028-01-06 09:00').run(correctClock);
    putRight(a, '01-04 10:00');
    expect(a.exported().schedules).toMatchObject([{ amount: 1, steps: [step('02-01', 2)] }]);
  });
});

test('a skip taken after a count, with the clock ahead, returns its stock when deleted', () => {
  const { a, supply } = twoPhones();
  const dose = a.skip('01-04 08:00');
  a.at('01-05 07:00').run(countSupply(supply, 7));
  a.at(A_YEAR_AHEAD).editDose(dose, { status: 'taken' });
  putRight(a);
  a.editDose(dose, { note: 'Sore' });
  expect(a.stock()).toBe(6);
  a.deleteDose(dose);
  expect(a.stock()).toBe(7);
});

test("a merged entry's copies are corrected too, when only they are ahead", () => {
  const { a, b } = twoPhones();
  b.takeOnTime('01-04 08:00');
  a.at(A_YEAR_AHEAD).take('01-04 08:00');
  a.merge(b);
  putRight(a);
  const years = a.records.doses[0].mergedFrom.map(({ createdAt }) => createdAt.slice(0, 4));
  expect(years).toEqual(['2027', '2027']);
});
