// An edit can give two doses one place. Whether they are then one must follow from the doses alone,
// since a side may hold both only because an earlier merge brought them together.
import { DAY_MS } from '../calendar';
import { edited, type Change, type Context } from '../change';
import { areNamedApart, idsOfRecord } from '../edit-log';
import { clockOf } from '../entry-time';
import { dosesOf } from '../history/dose-index';
import { dosesRecordedFor } from '../history/history';
import { isScheduled, type DoseEntry, type ScheduledDose } from '../model/dose';
import type { Records } from '../model/records';
import { isSame } from '../same';
import { byEntryTime, entriesFrom } from '../sorted';

/** The times of its date that a dose was recorded for, on any device. */
export const timesRecordedFor = ({ scheduleId, occurrence }: ScheduledDose) => [
  { scheduleId, time: occurrence.time },
  ...(occurrence.twinTimes ?? []),
];

/** Whether a dose saw the other's time beside its own. */
function sawTimeOf({ scheduleId, occurrence }: ScheduledDose, other: ScheduledDose) {
  const own = occurrence.dayTimes.filter((time) => time !== occurrence.time);
  const seen = [...own.map((time) => ({ scheduleId, time })), ...occurrence.alongside];
  return timesRecordedFor(other).some((its) => seen.some((one) => isSame(one, its)));
}

/** What one-off doses have in common that a merge takes for one. */
export const likenessOf = ({ treatmentId, at, amount, unit }: DoseEntry) =>
  [treatmentId, at.slice(0, 16), amount, unit].join(' ');

/** Whether their occurrences and times leave open that two doses are one. */
function couldBeOne(a: DoseEntry, b: DoseEntry) {
  if (!isScheduled(a) || !isScheduled(b))
    return a.oneOff && b.oneOff && likenessOf(a) === likenessOf(b);
  const dates = [a.occurrence.date, b.occurrence.date];
  if (dates[0] === dates[1]) return !sawTimeOf(a, b) && !sawTimeOf(b, a);
  // Only an early dose can move to another day.
  const takenOn = clockOf(a).date;
  return dates.some((date) => date > takenOn) && takenOn === clockOf(b).date;
}

const precedesItsDay = (dose: DoseEntry) =>
  isScheduled(dose) && clockOf(dose).date < dose.occurrence.date;

/** Another device may yet correct the day on which either was taken. */
const couldBecomeOne = (a: DoseEntry, b: DoseEntry) =>
  couldBeOne(a, b) ||
  (!a.oneOff &&
    !b.oneOff &&
    a.occurrence?.date !== b.occurrence?.date &&
    [a, b].some(precedesItsDay));

export const areKeptApart = (a: DoseEntry, b: DoseEntry) =>
  !couldBeOne(a, b) || areNamedApart(a, b);

function dosesNear(dose: DoseEntry, among: readonly DoseEntry[]) {
  const [doses, at] = [dosesOf(among, dose.treatmentId), Date.parse(dose.at)];
  return [
    ...(dose.occurrence ? dosesRecordedFor({ doses }, dose.occurrence.date) : []),
    ...entriesFrom(doses.byTime, new Date(at - 2 * DAY_MS), new Date(at + 2 * DAY_MS)),
  ];
}

/** Has each dose that a change saves name those beside it that a merge could take it for. */
export function keepingApart(before: Records, change: Change, context: Context): Change {
  const { add = [], replace = [], remove = [] } = change.doses ?? {};
  const saved = [...add, ...replace].sort(byEntryTime);
  const outdated = new Set([...replace, ...remove].map(({ id }) => id));

  function withNames(dose: DoseEntry): DoseEntry {
    if (!dose.apartFrom) return dose;
    const stored = dosesNear(dose, before.doses).filter(({ id }) => !outdated.has(id));
    const ids = [...stored, ...dosesNear(dose, saved)]
      .filter(
        (other) => other !== dose && couldBecomeOne(dose, other) && !areNamedApart(dose, other),
      )
      .flatMap(idsOfRecord);
    if (ids.length === 0) return dose;
    const apartFrom = [...new Set([...dose.apartFrom, ...ids])].sort();
    const isNew = dose.createdAt === context.now.toISOString();
    return isNew ? { ...dose, apartFrom } : edited<DoseEntry>(dose, { apartFrom }, context);
  }

  if (saved.length === 0) return change;
  return { ...change, doses: { add: add.map(withNames), replace: replace.map(withNames), remove } };
}
