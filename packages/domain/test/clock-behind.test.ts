import * as fc from 'fast-check';

import * as domain from './support/domain';
import { stampAheadIn } from '../src/clock/stamps';
import { actions, fuzzing, perform, startingWorld } from './support/actions';
import { afterMerging } from './support/devices';
import { expectStockToAddUp } from './support/invariants';
import { local, World } from './support/world';

const PUT_RIGHT = '01-11 07:00';

const aWeek = (world: World) => {
  world.at('01-04 07:00');
  const [supply, schedule] = [world.addSupply(20), world.addSchedule()];
  ['04', '05'].forEach((day) => world.takeOnTime(`01-${day} 08:00`));
  world.at('01-07 07:00').run(domain.pauseTreatment(world.treatmentId));
  world.at('01-08 07:00').run(domain.resumeTreatment(world.treatmentId));
  world.editSchedule(schedule, { amount: 2 });
  world.takeOnTime('01-08 08:00');
  const older = world.copy('older');
  world.at('01-09 12:00').run(domain.countSupply(supply, 30));
  world.takeOnTime('01-10 08:00');
  return { phone: world, older, supply, schedule };
};

const shown = (world: World) => ({
  plan: world.plan('2026-06-01', '01-14'),
  today: [world.rows(), world.earlier()],
  starts: world.records.schedules.map(({ startDate }) => startDate),
  pauses: world.records.treatments.map(({ pauses }) => pauses.map(({ from }) => from)),
  counts: world.records.supplies.map(({ quantity, countedAt }) => [quantity, countedAt]),
  adherence: world.adherence(),
});

function open(world: World, moment: string) {
  world.at(moment).run(domain.onTrueClock(domain.correctClock));
  expectStockToAddUp(world);
  expect(world.exported()).toEqual(world.records);
  return world;
}

const save = (world: World, command: domain.Command) => world.run(domain.onTrueClock(command));

describe.each([
  ['the first week', '01-04 07:00'],
  ['a week after a long break', '2026-02-01 07:00'],
])('with %s of records', (_history, firstUse) => {
  describe.each(['2026-07-10', '2026-12-10', '01-01', '01-06', '01-09'])(
    'a clock set back to %s, and then put right,',
    (date) => {
      function setBack() {
        const week = aWeek(new World(firstUse));
        const right = week.phone.copy('right').at('01-10 08:01');
        open(week.phone, `${date} 07:30`);
        return { ...week, right };
      }
      const expectAlike = (phone: World, right: World) =>
        expect(shown(open(phone, PUT_RIGHT))).toEqual(shown(open(right, PUT_RIGHT)));

      test('leaves every record as it was', () => {
        const { phone, right } = setBack();
        expect(open(phone, PUT_RIGHT).records).toEqual(right.records);
      });

      test('lets an edit, a pause and a restock leave the past alone', () => {
        const { phone, right, supply, schedule } = setBack();
        for (const world of [phone, right]) {
          save(world, domain.saveSchedule(schedule, world.draftOf(schedule, { amount: 3 })));
          save(world, domain.restockSupply(supply, 5));
          save(world, domain.pauseTreatment(world.treatmentId));
        }
        expectAlike(phone, right);
        for (const world of [phone, right]) save(world, domain.resumeTreatment(world.treatmentId));
        expectAlike(phone, right);
      });

      test('lets a new count stand, through a merge too', () => {
        const { phone, older, supply } = setBack();
        save(phone, domain.countSupply(supply, 12));
        older.at('01-11 06:00').run(domain.restockSupply(supply, 1));
        expect(afterMerging(open(phone, PUT_RIGHT), [older]).stock()).toBe(13);
      });

      test('adds no misses for a new schedule', () => {
        const { phone, right, schedule } = setBack();
        const draft = { ...phone.draftOf(schedule), times: ['07:45'], startDate: phone.today };
        save(phone, domain.saveSchedule(null, draft, { endEarlier: false }));
        expect(open(phone, PUT_RIGHT).adherence()).toEqual(open(right, PUT_RIGHT).adherence());
      });

      test('keeps a dose recorded meanwhile, and its stock through a merge', () => {
        const { phone, right, supply } = setBack();
        const input = { status: 'taken', amount: 1, unit: 'mg', site: null, note: '' } as const;
        const { id } = save(phone, domain.recordOneOff(phone.treatmentId, input));
        const stock = phone.stock();
        const { counts, today, ...rest } = shown(open(right, PUT_RIGHT));
        expect(shown(open(phone, PUT_RIGHT))).toMatchObject({ ...rest, today });
        right.run(domain.restockSupply(supply, 1));
        expect([phone.dose(id).status, afterMerging(phone, [right]).stock()]).toEqual([
          'taken',
          stock + 1,
        ]);
      });

      test('merges a good file as the right clock would', () => {
        const { phone: file, older } = aWeek(new World(firstUse));
        older.takeOnTime('01-09 08:00');
        const right = afterMerging(older.at(PUT_RIGHT), [file]);
        open(older, `${date} 07:30`);
        save(older, domain.mergeRecords(file.exported()));
        expectAlike(older, right);
      });

      test.each([domain.mergeRecords, domain.replaceRecords])(
        'takes a good file into an empty app (%p)',
        (take) => {
          const { phone: file } = aWeek(new World(firstUse));
          const empty = Object.assign(file.copy(), { records: domain.EMPTY_RECORDS });
          save(empty.at(`${date} 07:30`), take(file.exported()));
          expectAlike(empty, file);
        },
      );
    },
  );
});

test('a correction is final once the clock has been seen running on from it', () => {
  const { phone, schedule } = aWeek(new World());
  phone.at('03-01 07:00').editSchedule(schedule, { amount: 5 });
  for (const day of ['01-11', '01-26', '03-02']) open(phone, `${day} 07:00`);
  expect([phone.plan('01-11', '01-11'), phone.records.settings.setBack]).toEqual([
    ['01-11 5'],
    undefined,
  ]);
});

test('a correction keeps nothing of a deleted treatment', () => {
  const { phone } = aWeek(new World('2026-02-01 07:00'));
  save(open(phone, '2026-12-10 07:00'), domain.deleteTreatment(phone.treatmentId));
  phone.now = local('2026-12-10 07:01');
  phone.run(domain.correctClock);
  expect(phone.records.settings.setBack).toMatchObject({ treatments: [], schedules: [] });
});

test('a first day under a clock that was ahead is put right', () => {
  const phone = new World('2028-01-04 07:00');
  phone.addSupply(10);
  phone.addSchedule();
  open(phone, '01-04 07:00').takeOnTime('01-04 08:00');
  expect(phone.stock()).toBe(9);
});

test('any history is as it was after the clock has been days behind', () => {
  const property = fc.property(actions(20), fc.constantFrom(2, 9, 30, 180), (run, days) => {
    const phone = startingWorld();
    run.forEach((action) => perform(phone, action));
    const { records } = phone;
    for (const behind of [days, 0]) {
      phone.now = new Date(Date.parse(stampAheadIn(records, new Date(0))) - behind * domain.DAY_MS);
      phone.run(domain.correctClock);
    }
    expect(phone.records).toEqual(records);
  });
  fc.assert(property, fuzzing(100));
});
