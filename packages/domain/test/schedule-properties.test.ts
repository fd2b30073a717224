import {
  addedOn,
  datesBetween,
  isOpen,
  previewSchedule,
  questionBeforeSaving,
  saveSchedule,
  shiftDate,
  slotsOf,
  versionsOf,
} from './support/domain';
import { scheduleFormOf } from './support/actions';
import { daysInPlay, viewOf } from './support/invariants';
import { afterEachSave } from './support/random-runs';
import type { World } from './support/world';

// A pause hides times, so that a day could seem unchanged.
const UNPAUSED = { without: ['pause'] };

const daysAhead = (world: World) => datesBetween(world.today, shiftDate(world.today, 12));
const timesOn = (dates: string[], schedules) =>
  dates.map((date) => schedules.flatMap((one) => slotsOf(one, date).map(({ key }) => key)));

/** Calls `check` after each save of the schedule form, with the question that it raised first. */
const afterEachForm = (check) =>
  afterEachSave(({ before, after, action, outcome }) => {
    const form = scheduleFormOf(before, action);
    if (!form) return;
    const ask = (answers) =>
      questionBeforeSaving(before.records, form.id, form.draft, answers, before.now);
    check({ before, after, action, form, ask, savedId: outcome.id });
  }, UNPAUSED);

test('no schedule ends before it starts', () => {
  afterEachSave(({ after }) => {
    const { schedules } = after.records;
    expect(schedules.filter(({ startDate, endDate }) => endDate && endDate < startDate)).toEqual(
      [],
    );
  });
});

test('no recorded dose is asked for again: a day has no more to record than it gained in times', () => {
  afterEachSave(({ before, after, outcome }) => {
    if (!outcome.change.schedules) return;
    for (const date of daysInPlay(after)) {
      const [was, is] = [before, after].map((world) => world.agenda(date).occurrences);
      // A dose taken early for another day follows the edit, back to its own day too.
      const visitors = was.filter(({ dose }) => dose && dose.occurrence.date !== date);
      // Times pair with the day as a dose saw it, so a time that was dropped since can come back.
      const seen = was
        .flatMap(({ dose }) => dose?.occurrence ?? [])
        .map(({ dayTimes, alongside }) => dayTimes.length + alongside.length);
      const dropped = Math.min(seen.length, Math.max(was.length, ...seen) - was.length);
      const allowed = Math.max(0, is.length - was.length) + visitors.length + dropped;
      const gained = after.unrecorded(date).length - before.unrecorded(date).length;
      expect([date, gained <= allowed]).toEqual([date, true]);
    }
  }, UNPAUSED);
});

test('a save puts two schedules on one day only if the user keeps both, now or before', () => {
  afterEachForm(({ before, after, form, ask, savedId }) => {
    const keptBoth = ask({ goOn: form.answers.goOn }) && !form.answers.endEarlier;
    const [stored, own] = [before.schedule(form.id), after.schedule(savedId)];
    const lastDay = ({ endDate }) => endDate ?? '9999';
    const ranAlongside = (other) =>
      stored &&
      other &&
      other !== stored &&
      stored.startDate <= lastDay(other) &&
      other.startDate <= lastDay(stored);
    const sharesADay = (other) =>
      daysAhead(after).some((date) => [own, other].every((one) => slotsOf(one, date).length > 0));
    const doubled = after.records.schedules.filter(
      (other) => other !== own && sharesADay(other) && !ranAlongside(before.schedule(other.id)),
    );
    if (!keptBoth) expect(doubled).toEqual([]);
  });
});

test('a save that asks nothing touches no other schedule, and a later start drops no dose', () => {
  afterEachForm(({ before, after, action, form, ask, savedId }) => {
    if (ask({})) return;
    const others = ({ records }: World) => records.schedules.filter(({ id }) => id !== savedId);
    expect(others(after)).toEqual(others(before));
    if (action.kind !== 'editStart' || before.schedule(form.id).startDate > before.today) return;
    const untilStart = datesBetween(before.today, shiftDate(form.draft.startDate, -1));
    const open = (world: World) =>
      untilStart
        .flatMap((date) => world.agenda(date).occurrences)
        .filter(({ scheduleId, dose }) => scheduleId === form.id && !dose);
    expect(open(after).length).toBeGreaterThanOrEqual(open(before).length);
  });
});

test('an edit leaves the times of earlier days, unless it sets an end or the schedule is new', () => {
  afterEachForm(({ before, after, action, form }) => {
    if (!form.id || action.kind === 'editEndDate') return;
    if (addedOn(before.schedule(form.id)) >= before.today) return;
    // An earlier start date may add days before the first.
    const { startDate } = versionsOf(before.schedule(form.id))[0];
    const isAdded = (date: string) => form.draft.startDate <= date && date < startDate;
    const past = daysInPlay(before).filter((date) => date < before.today && !isAdded(date));
    expect(timesOn(past, after.records.schedules)).toEqual(timesOn(past, before.records.schedules));
  });
});

test('a preview shows what saving gives', () => {
  afterEachForm(({ before, after, form, savedId }) => {
    const save = saveSchedule(form.id, form.draft, form.answers);
    const preview = previewSchedule(before.records, save, before.now);
    const open = (date: string) => after.agenda(date).occurrences.filter(isOpen);
    const dates = daysAhead(after).filter((date) =>
      open(date).some((one) => one.scheduleId === savedId),
    );
    expect(preview.leftToday).toEqual(open(after.today).map(({ time }) => time));
    expect(preview.nextDates.filter((date) => daysAhead(after).includes(date))).toEqual(
      dates.slice(0, 4),
    );

    const missedBeforeToday = (world: World) =>
      world.adherence().missed - world.adherence(1).missed;
    if (missedBeforeToday(after) < missedBeforeToday(before)) {
      expect(preview.missesRemoved).toBe(before.adherence().missed - after.adherence().missed);
    }
  });
});

test('new amounts and steps change no row and no count', () => {
  afterEachSave(
    ({ before, after, action }) => {
      if (['stepUp', 'addStep'].includes(action.kind))
        expect(viewOf(after)).toEqual(viewOf(before));
    },
    { without: ['travel'] },
  );
});

test('counting from a dose keeps the amounts to come, in their order, and adds no miss', () => {
  afterEachSave(({ before, after, action, outcome }) => {
    if (action.kind !== 'countFromDose') return;
    const toCome = (world: World) =>
      datesBetween(world.today, shiftDate(world.today, 150))
        .flatMap((date) => world.agenda(date).occurrences)
        .filter(({ scheduleId, dose }) => scheduleId === outcome.id && !dose)
        .map(({ amount }) => amount)
        .slice(0, before.schedule(outcome.id).endDate ? undefined : 3);
    expect(toCome(after)).toEqual(toCome(before));
    expect(after.adherence().missed).toBeLessThanOrEqual(before.adherence().missed);
  }, UNPAUSED);
});
