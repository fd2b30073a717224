// When a dose was taken, and so which occurrence it is for: one field of every form that records.
import {
  dateOf,
  doseTimeProblem,
  instantOnClock,
  likelyTimeOf,
  needsTimeChosen,
  wallClockSchema,
  whichDoses,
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
  /** One of `WHEN_CHOICES`, or empty until the user chooses. */
  when: string;
  clock: WallClock | null;
  /** The date of the occurrence that the user says it was for, once asked. */
  doseDate: LocalDate;
}

export const NO_TIME_CHOSEN: TimeChoice = { when: '', clock: null, doseDate: '' };

export const timeChoiceAt = (clock: WallClock | null): TimeChoice =>
  clock ? { when: 'other', clock, doseDate: '' } : NO_TIME_CHOSEN;

/** Left alone, the choice means now for as long as that is a safe guess, and then nothing. */
export const whenOf = (chosen: string, scheduled: WallClock | null | undefined, now: Date) =>
  chosen || (scheduled && needsTimeChosen(scheduled, now) ? '' : 'now');

/** The clock that the user has set, if it can be read. */
export const clockIn = ({ clock }: TimeChoice) => wallClockSchema.safeParse(clock).data;

/** `start` is the time that the form showed at first, if that was not now. */
export function dosesMeant(
  records: Records,
  tapped: readonly Occurrence[],
  choice: TimeChoice,
  start: WallClock | null | undefined,
  now: Date,
) {
  const dateAtFirst = start?.date ?? (whenOf('', tapped[0], now) ? dateOf(now) : undefined);
  return whichDoses(records, tapped, { ...choice, set: clockIn(choice), dateAtFirst });
}

/** The time to compare with other doses, before the choice has been checked or even made. */
export function timeSoFar(choice: TimeChoice, occurrence: Occurrence, now: Date) {
  const set = clockIn(choice);
  if (set) return instantOnClock(set);
  return whenOf(choice.when, occurrence, now) === 'now' ? now : likelyTimeOf(occurrence, now);
}

export interface TimeRules {
  treatments: (Treatment | undefined)[];
  /** The time of the occurrence being recorded. */
  scheduled?: WallClock | null;
  /** Another occurrence that the dose could be for, so that the user must say which. */
  rival?: WallClock | null;
  /** The entry whose time is being corrected. */
  stored?: EntryTime;
}

export const timeChoiceField = ({ treatments, scheduled, rival, stored }: TimeRules) =>
  z.object({
    when: z
      .string()
      .transform((chosen) => whenOf(chosen, scheduled, new Date()))
      .pipe(choiceField(WHEN_CHOICES)),
    clock: entryTimeField(
      (at) => treatments.map((one) => doseTimeProblem(at, one, new Date())).find(Boolean) ?? null,
      stored,
    ),
    doseDate: z.string().min(rival ? 1 : 0),
  });

export type CheckedTime = z.output<ReturnType<typeof timeChoiceField>>;

/** Undefined stands for the instant of saving. */
export const chosenTime = ({ when, clock }: CheckedTime, occurrence: Occurrence) =>
  when === 'scheduled' ? occurrence.at : clock;
