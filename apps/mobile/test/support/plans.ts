import {
  addTreatment,
  recordOccurrence,
  recordOneOff,
  saveSchedule,
  type ScheduleDraft,
  type TreatmentDraft,
} from '@treatment-log/domain';

import { records } from './app';
import { given, TAKEN } from './routine';

/** Another treatment, beside the routine's or in its place. Returns its id. */
export async function givenTreatment(name: string, fields: Partial<TreatmentDraft> = {}) {
  const plain = { concentration: null, concentrationUnit: null, notes: '', asNeeded: false };
  await given(addTreatment({ name, form: 'tablet', unit: 'mg', ...plain, ...fields }));
  return records().treatments.find((one) => one.name === name).id;
}

/** The routine's schedule with other fields, for the routine's treatment unless told otherwise. */
export const givenSchedule = (fields: Partial<ScheduleDraft>, answers = {}) =>
  given(saveSchedule(null, { ...records().schedules[0], endDate: null, ...fields }, answers));

export const givenTaken = (date: string, fields = {}, time = '08:00') =>
  given(
    recordOccurrence(
      { scheduleId: records().schedules[0].id, date, time },
      { ...TAKEN, ...fields },
    ),
  );

export const givenOneOff = (fields = {}) =>
  given(recordOneOff(records().treatments[0].id, { ...TAKEN, ...fields }));
