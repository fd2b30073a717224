import {
  changeoverAt,
  DAY_MS,
  deleteSchedule,
  previewSchedule,
  questionBeforeSaving,
  saveSchedule,
  schedulesReplacedBy,
} from './support/domain';
import { scheduleDraft } from './support/drafts';
import { day, World } from './support/world';

const ENDING = { endEarlier: true };
const weekly = (amount: number, start: string, fields = {}) =>
  ({ pattern: 'weekly', amount, startDate: day(start), ...fields }) as const;

const draftFor = (world: World, id: string | null, fields) =>
  id ? world.draftOf(id, fields) : scheduleDraft(world.treatmentId, fields);
const asked = (world: World, id: string | null, fields, answers = {}) =>
  questionBeforeSaving(world.records, id, draftFor(world, id, fields), answers, world.now)?.asks;
const preview = (world: World, id: string | null, fields, answers = {}) =>
  previewSchedule(world.records, saveSchedule(id, draftFor(world, id, fields), answers), world.now);

/** 0.25 mg weekly until 31 January, and 0.5 mg from 1 February. */
function withPlannedStep() {
  const world = new World();
  const first = world.addSchedule(weekly(0.25, '01-04'));
  const second = world.addSchedule(weekly(0.5, '02-01'), ENDING);
  return { world: world.at('01-12 07:00'), first, second };
}

describe('the overlap question', () => {
  const earlier = { startDate: day('01-18') };

  test('is asked when a planned start is moved into the schedule before', () => {
    const { world, second } = withPlannedStep();
    expect(asked(world, second, earlier)).toBe('endEarlier');
    world.editSchedule(second, earlier, ENDING);
    expect(world.plan('01-11', '01-25')).toEqual(['01-11 0.25', '01-18 0.5', '01-25 0.5']);
  });

  test('answered with "keep both" is not asked again by the next edit', () => {
    const { world, first, second } = withPlannedStep();
    world.editSchedule(second, earlier, { endEarlier: false });
    expect(world.plan('01-18', '01-18')).toEqual(['01-18 0.25', '01-18 0.5']);
    expect([first, second].map((id) => asked(world, id, { amount: 1 }))).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('is asked when an end date is taken away', () => {
    const { world, first } = withPlannedStep();
    expect(asked(world, first, { endDate: null })).toBe('endEarlier');
    world.editSchedule(first, { endDate: null }, ENDING);
    expect(world.plan('01-25', '02-01')).toEqual(['01-25 0.25', '02-01 0.5']);
  });

  test('puts 0.5 mg from 1 February between 0.25 mg now and 1 mg from 1 March', () => {
    const world = new World();
    world.addSchedule(weekly(0.25, '01-04'));
    world.addSchedule(weekly(1, '03-01'), ENDING);
    world.addSchedule(weekly(0.5, '02-01'), ENDING);
    expect(world.plan('01-25', '03-08')).toEqual([
      '01-25 0.25',
      ...['02-01', '02-08', '02-15', '02-22'].map((date) => `${date} 0.5`),
      '03-01 1',
      '03-08 1',
    ]);
  });

  test.each([
    [true, ['01-04', '01-11', '01-12', '01-19', '01-26', '02-02']],
    [false, ['01-04', '01-11', '01-12', '01-18', '01-19', '01-25']],
  ])('from Mondays to Tuesdays, with endEarlier %s, shows its own doses', (endEarlier, dates) => {
    const world = new World();
    world.addSchedule(weekly(1, '01-04'));
    const { after } = preview(world, null, weekly(1, '01-12'), { endEarlier });
    const { doses, shortestGapMs } = changeoverAt(after, day('01-12'));
    expect([doses.map(({ date }) => date), shortestGapMs]).toEqual([dates.map(day), DAY_MS]);
  });

  test('ends a schedule that was last edited, further east, on what is here tomorrow', () => {
    const world = new World();
    const id = world.addSchedule();
    world.at('01-07 01:00').editSchedule(id, { startDate: day('01-07') });
    world.at('01-06 15:00').addSchedule({ amount: 2 }, ENDING);
    expect(world.plan('01-05', '01-07')).toEqual(['01-05 1', '01-06 2', '01-07 2']);
  });

  test('replaces a schedule that starts on the same day', () => {
    const { world } = withPlannedStep();
    world.addSchedule(weekly(1, '02-01'), ENDING);
    expect(world.plan('01-25', '02-01')).toEqual(['01-25 0.25', '02-01 1']);
    expect(world.records.schedules).toHaveLength(2);
  });
});

describe('an edit that ends another schedule leaves the days before today', () => {
  test('when its start is moved into the past', () => {
    const { world, second } = withPlannedStep();
    world.at('01-20 07:00').editSchedule(second, { startDate: day('01-18') }, ENDING);
    expect(world.plan('01-18', '01-25')).toEqual(['01-18 0.25', '01-25 0.5']);
  });

  test('when it ran alongside the other before', () => {
    const world = new World();
    world.addSchedule(weekly(1, '01-04'));
    const extra = world.addSchedule(weekly(2, '01-07', { endDate: day('01-14') }));
    world.at('01-20 07:00').editSchedule(extra, { endDate: null }, ENDING);
    expect(world.plan('01-11', '01-28')).toEqual([
      '01-11 1',
      '01-14 2',
      '01-18 1',
      '01-21 2',
      '01-28 2',
    ]);
  });

  test('when it is itself the one that ends', () => {
    const world = new World();
    const first = world.addSchedule(weekly(1, '01-04', { endDate: day('01-18') }));
    world.addSchedule(weekly(2, '01-07'));
    world.at('01-27 07:00').editSchedule(first, { endDate: null }, ENDING);
    expect(world.plan('01-18', '02-01')).toEqual(['01-18 1', '01-21 2', '01-28 2']);
  });
});

describe('a later start date', () => {
  const february = { amount: 0.5, startDate: day('02-01') };
  function running(now: string) {
    const world = new World();
    const id = world.addSchedule(weekly(0.25, '01-04'));
    return { world: world.at(now), id };
  }

  test.each(['01-04 07:00', '01-12 07:00'])('set at %s asks, and January can go on', (now) => {
    const { world, id } = running(now);
    expect([asked(world, id, february), asked(world, id, february, { goOn: true })]).toEqual([
      'goOn',
      undefined,
    ]);
    world.editSchedule(id, february, { goOn: true });
    expect(world.plan('01-18', '02-01')).toEqual(['01-18 0.25', '01-25 0.25', '02-01 0.5']);
  });

  test('can stop the doses until then, and keeps the past', () => {
    const { world, id } = running('01-12 07:00');
    world.editSchedule(id, february, { goOn: false });
    expect(world.plan('01-04', '02-01')).toEqual(['01-04 0.25', '01-11 0.25', '02-01 0.5']);
  });

  test('asks nothing if no dose lies before it', () => {
    const { world, id } = running('01-12 07:00');
    expect(asked(world, id, { startDate: day('01-14') })).toBeUndefined();
  });

  test.each(['01-12 07:00', '02-01 07:00'])(
    'set at %s on a step that has not begun lets the one before go on',
    (now) => {
      const { world, second } = withPlannedStep();
      expect(asked(world.at(now), second, { startDate: day('02-08') })).toBe('goOn');
      world.editSchedule(second, { startDate: day('02-08') }, { goOn: true });
      expect(world.plan('02-01', '02-08')).toEqual(['02-01 0.25', '02-08 0.5']);
    },
  );

  test.each([
    ['01-28', ['01-04 0.25', '01-11 0.25', '01-28 1']],
    ['02-01', ['01-04 0.25', '01-11 0.25', '02-01 1']],
  ])('keeps its past and its break when a schedule from %s replaces it', (start, plan) => {
    const { world, id } = running('01-12 07:00');
    world.editSchedule(id, february, { goOn: false });
    world.at('02-01 07:00').addSchedule(weekly(1, start), ENDING);
    expect(world.plan('01-04', '02-01')).toEqual(plan);
  });

  test('keeps its past when a schedule with the same new start replaces it', () => {
    const { world, id } = running('01-12 07:00');
    world.editSchedule(id, february, { goOn: false });
    world.addSchedule(weekly(1, '02-01'), ENDING);
    expect(world.plan('01-04', '02-01')).toEqual(['01-04 0.25', '01-11 0.25', '02-01 1']);
  });

  test('on a course that is over repeats it, and adds nothing in between', () => {
    const world = new World();
    const id = world.addSchedule({ endDate: day('01-05') });
    world.at('03-01 07:00').editSchedule(id, { startDate: day('03-01'), endDate: day('03-02') });
    expect(world.plan('01-01', '03-31')).toEqual(['01-04 1', '01-05 1', '03-01 1', '03-02 1']);
  });
});

describe('deleting a planned schedule', () => {
  test('offers to let the one that it replaced run on, and can be undone', () => {
    const { world, first, second } = withPlannedStep();
    const offered = (id: string) =>
      schedulesReplacedBy(world.records, world.schedule(id), world.today);
    expect([offered(second), offered(first)]).toMatchObject([[{ id: first }], []]);
    const { undo } = world.run(deleteSchedule(second, { runOn: true }));
    expect(world.plan('02-01', '02-08')).toEqual(['02-01 0.25', '02-08 0.25']);
    world.run(undo);
    expect(world.plan('02-01', '02-08')).toEqual(['02-01 0.5', '02-08 0.5']);
  });

  test('gives the old one the end that it had', () => {
    const world = new World();
    world.addSchedule(weekly(1, '01-04', { endDate: day('02-08') }));
    world.run(deleteSchedule(world.addSchedule(weekly(2, '02-01'), ENDING), { runOn: true }));
    expect(world.plan('02-01', '12-31')).toEqual(['02-01 1', '02-08 1']);
  });

  test.each(['02-14', '02-08'])('that ends on %s doubles no dose of a later one', (end) => {
    const { world, second } = withPlannedStep();
    world.editSchedule(second, { endDate: day(end) });
    world.addSchedule(weekly(1, '02-15'));
    world.run(deleteSchedule(second, { runOn: true }));
    expect(world.plan('02-08', '02-15')).toEqual(['02-08 0.25', '02-15 1']);
  });
});

describe('with 1 taken and 3 missed, the form says how many misses would go', () => {
  function withMisses() {
    const world = new World();
    const id = world.addSchedule();
    world.takeOnTime('01-04 08:00');
    return { world: world.at('01-08 07:00'), id };
  }

  test.each([
    ['01-04', true, 3],
    ['01-05', true, 3],
    ['01-07', true, 1],
    ['01-08', true, 0],
    ['01-05', false, 0],
  ])('by a replacement from %s, with endEarlier %s: %i', (start, endEarlier, removed) => {
    const { world } = withMisses();
    const fields = { startDate: day(start), times: ['09:00'] };
    expect(preview(world, null, fields, { endEarlier }).missesRemoved).toBe(removed);
    world.addSchedule(fields, { endEarlier });
    expect(world.adherence()).toMatchObject({ taken: 1, missed: 3 - removed });
  });

  test('by a past end date', () => {
    const { world, id } = withMisses();
    expect(preview(world, id, { endDate: day('01-05') }).missesRemoved).toBe(2);
  });
});
