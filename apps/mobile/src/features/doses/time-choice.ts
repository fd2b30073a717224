// When a dose was taken, and so which occurrence it is for: one field of every form that records.
import {
  dateOf,
  doseTimeProblem,
  instantOnClock,
  likelyTimeOf,
  needsTimeChosen,
  rivalOn,
  wallClockSchema,
  type EntryTime,
  type LocalDate,
  type Occurrence,
  type Records,
  type Treatment,
  type WallClock,
} from '@treatment-log/domain';
import { z } from 'zod';

import { choiceField, entryTimeField } from '@/hooks/field-schemas';

export const WHEN_CHOICES = ['now', 'scheduled', 'other'] as const;

export interface TimeChoice {
  /** One of `WHEN_CHOICES`, or empty while the user has yet to choose. */
  when: string;
  clock: WallClock | null;
  /** The date of the occurrence that the user says it was for, once asked. */
  doseDate: LocalDate;
}

export const timeChoiceAt = (clock: WallClock | null): TimeChoice => ({
  when: clock ? 'other' : 'now',
  clock,
  doseDate: '',
});

export const timeChoiceFor = (occurrence: Pick<Occurrence, 'date' | 'at'>, now: Date) => ({
  ...timeChoiceAt(null),
  ...(needsTimeChosen(occurrence, now) && { when: '' }),
});

/** For each occurrence, the other one that it could be, if the user has set another date. */
export function rivalsOf(
  records: Records,
  occurrences: readonly Occurrence[],
  { clock }: TimeChoice,
  start: TimeChoice,
  now: Date,
) {
  // The date that the form began with was not set by the user.
  const dateAtFirst = start.when === 'now' ? dateOf(now) : start.clock?.date;
  const set = wallClockSchema.safeParse(clock).data;
  const moment = set && set.date !== dateAtFirst && { date: set.date, at: instantOnClock(set) };
  return occurrences.map((one) => (moment ? rivalOn(records, one, moment) : null));
}

/** The occurrences that the choice records. */
export const targetsOf = (
  occurrences: readonly Occurrence[],
  rivals: (Occurrence | null)[],
  { doseDate }: TimeChoice,
) => occurrences.map((one, at) => (rivals[at]?.date === doseDate ? rivals[at] : one));

/** The time to compare with other doses, before the choice has been checked or even made. */
export function timeSoFar({ when, clock }: TimeChoice, occurrence: Occurrence, now: Date) {
  const set = wallClockSchema.safeParse(clock).data;
  if (set) return instantOnClock(set);
  return when === 'now' ? now : likelyTimeOf(occurrence, now);
}

interface TimeRules {
  treatments: (Treatment | undefined)[];
  stored?: EntryTime;
  /** Another occurrence is in question, so the user must say which it was. */
  asksWhich?: boolean;
}

export const timeChoiceField = ({ treatments, stored, asksWhich }: TimeRules) =>
  z.object({
    when: choiceField(WHEN_CHOICES),
    clock: entryTimeField(
      (at) => treatments.map((one) => doseTimeProblem(at, one, new Date())).find(Boolean) ?? null,
      stored,
    ),
    doseDate: z.string().min(asksWhich ? 1 : 0),
  });

export type CheckedTime = z.output<ReturnType<typeof timeChoiceField>>;

/** Undefined stands for the instant of saving. */
export const chosenTime = ({ when, clock }: CheckedTime, occurrence: Pick<Occurrence, 'at'>) =>
  when === 'scheduled' ? occurrence.at : clock;
