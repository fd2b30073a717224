import { dateOf, findOccurrence, isOpen, keyOf, planReminders, reminderId } from './support/domain';
import { occurrencesInPlay } from './support/invariants';
import { afterEachSave } from './support/random-runs';

const CAPACITY = 20;

test('after any change, a plan prompts once for each open dose within its reach, and for no other', () => {
  afterEachSave(({ after }) => {
    const { records, now } = after;
    const { reminders } = planReminders(records, now, CAPACITY);
    expect(new Set(reminders.map(reminderId)).size).toBe(reminders.length);
    expect(reminders.length).toBeLessThanOrEqual(CAPACITY + 1);
    for (const dose of reminders.flatMap(({ doses }) => doses)) {
      expect(findOccurrence(records, dose)).toMatchObject({ dose: null, amount: dose.amount });
    }

    const end = reminders.find(({ kind }) => kind === 'last')?.at ?? Infinity;
    const inPlay = occurrencesInPlay(after);
    const wanted = inPlay.filter(
      (one) =>
        isOpen(one) && after.schedule(one.scheduleId).reminders && one.at > now && one.at < end,
    );
    const prompted = reminders
      .filter(({ kind, at }) => kind === 'due' && dateOf(at) <= inPlay.at(-1)?.date)
      .flatMap(({ doses }) => doses.map(keyOf));
    expect(prompted.sort()).toEqual(wanted.map(keyOf).sort());
  });
});
