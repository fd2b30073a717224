import {
  archiveTreatment,
  pauseTreatment,
  restoreTreatment,
  resumeTreatment,
  tallyOf,
} from './support/domain';
import { World } from './support/world';
import { inEveryZone } from './support/zones';

inEveryZone(() => {
  test('the cycle keeps its dates through a pause, and nothing in it is missed', () => {
    const world = new World('01-01 07:00');
    world.addSchedule({ pattern: 'everyNDays', intervalDays: 3 });
    world.takeOnTime('01-01 08:00');
    world.at('01-04 15:00').run(pauseTreatment(world.treatmentId));
    world.at('01-17 10:00').run(resumeTreatment(world.treatmentId));
    expect([world.next(), world.earlier(), world.rows('01-10')]).toEqual(['01-19 08:00', [], []]);
    expect(world.adherence()).toMatchObject({ taken: 1, missed: 0 });
  });

  test('on the day of resuming all is listed, but only what comes later can be missed', () => {
    const world = new World();
    world.addSchedule({ times: ['08:00', '18:00'] });
    world.run(pauseTreatment(world.treatmentId));
    world.at('01-10 13:00').run(resumeTreatment(world.treatmentId));
    expect(world.unrecorded()).toEqual(['08:00', '18:00']);
    expect(world.at('01-11 07:00').adherence().missed).toBe(1);
  });
});

test.each([
  ['paused', pauseTreatment],
  ['archived', archiveTreatment],
])('a treatment that is %s keeps its doses, asks for none, and can come back', (_status, halt) => {
  const world = new World();
  world.addSchedule({ times: ['08:00', '20:00'] });
  world.takeOnTime('01-04 08:00');
  world.run(halt(world.treatmentId));
  expect([world.rows(), world.next(), world.reminders()]).toEqual([['08:00 taken'], null, []]);
  world.at('01-20 07:00').run(resumeTreatment(world.treatmentId));
  expect(world.reminders()[0]).toBe('01-20 08:00');
  expect(world.adherence()).toMatchObject({ taken: 1, missed: 0 });
});

describe('resumed at 15:00', () => {
  function resumed(time = '15:00') {
    const world = new World();
    world.addSchedule();
    world.run(pauseTreatment(world.treatmentId));
    world.at(`01-10 ${time}`).run(resumeTreatment(world.treatmentId));
    return world;
  }

  test('the morning dose is neither overdue nor next, on that day or the next', () => {
    const world = resumed();
    expect([world.rows(), world.next()]).toEqual([['08:00 whilePaused'], '01-11 08:00']);
    expect(tallyOf(world.agenda().occurrences, world.now).waiting).toBe(0);
    expect([world.at('01-11 07:00').earlier(), world.adherence().missed]).toEqual([[], 0]);
  });

  test('the morning dose can still be recorded', () => {
    const world = resumed();
    world.take('01-10 08:00');
    expect(world.rows()).toEqual(['08:00 taken']);
  });

  test('but a dose of the very minute of resuming is due', () => {
    expect(resumed('08:00:20').rows()).toEqual(['08:00 due']);
  });
});

describe('restoring from the archive', () => {
  test.each([
    ['active', []],
    ['paused', [pauseTreatment]],
    ['paused', [pauseTreatment, archiveTreatment]],
    ['active', [pauseTreatment, archiveTreatment, restoreTreatment, resumeTreatment]],
  ])('gives back the status %s', (status, before) => {
    const world = new World();
    for (const command of [...before, archiveTreatment, restoreTreatment]) {
      world.run(command(world.treatmentId));
    }
    expect(world.history.treatment.status).toBe(status);
  });

  test('does nothing to a treatment that is not there', () => {
    const world = new World();
    world.run(pauseTreatment(world.treatmentId));
    world.run(restoreTreatment(world.treatmentId));
    expect(world.history.treatment.status).toBe('paused');
  });
});

test('undoing an archive leaves no pause behind', () => {
  const world = new World();
  world.addSchedule();
  const { undo } = world.at('01-04 13:00').run(archiveTreatment(world.treatmentId));
  world.run(undo);
  expect(world.history.treatment).toMatchObject({ status: 'active', pauses: [] });
});

describe('a traveller', () => {
  function resumedInTokyo() {
    setZone('America/New_York');
    const world = new World();
    world.addSchedule({ times: ['20:00'] });
    world.run(pauseTreatment(world.treatmentId));
    setZone('Asia/Tokyo');
    world.at('01-17 09:00').run(resumeTreatment(world.treatmentId));
    return world;
  }

  test('finds no paused day missed on coming home', () => {
    const world = resumedInTokyo();
    world.takeOnTime('01-17 20:00');
    setZone('America/New_York');
    expect(world.at('01-18 10:00').adherence()).toMatchObject({ taken: 1, missed: 0 });
  });

  test('who resumes and flies back into yesterday is still reminded', () => {
    const world = resumedInTokyo();
    setZone('Pacific/Honolulu');
    expect(world.at('01-16 19:00').reminders()[0]).toBe('01-16 20:00');
  });
});
