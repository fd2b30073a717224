import type { DoseInput, ScheduleDraft, SupplyDraft, TreatmentDraft } from './domain';

export const treatmentDraft = (fields: Partial<TreatmentDraft> = {}): TreatmentDraft => ({
  name: 'Medicine',
  form: 'injection',
  unit: 'mg',
  concentration: null,
  concentrationUnit: null,
  notes: '',
  asNeeded: false,
  ...fields,
});

/** Daily at 08:00 from Monday 4 January 2027. */
export const scheduleDraft = (
  treatmentId: string,
  fields: Partial<ScheduleDraft> = {},
): ScheduleDraft => ({
  treatmentId,
  amount: 1,
  unit: 'mg',
  pattern: 'daily',
  weekdays: [],
  intervalDays: null,
  intervalMonths: null,
  cycle: null,
  amountAt: {},
  steps: [],
  times: ['08:00'],
  startDate: '2027-01-04',
  endDate: null,
  reminders: true,
  ...fields,
});

/** A later amount, from a day of 2027 such as "02-01". */
export const step = (from: string, amount: number, amountAt = {}) => ({
  from: `2027-${from}`,
  amount,
  amountAt,
});

export const supplyDraft = (fields: Partial<SupplyDraft> = {}): SupplyDraft => ({
  name: 'Pens',
  unit: 'pen',
  lowThreshold: 0,
  perDoseUse: 1,
  perAmount: null,
  openedOn: null,
  useWithinDays: null,
  ...fields,
});

export const doseInput = (fields: Partial<DoseInput> = {}): DoseInput => ({
  status: 'taken',
  amount: 1,
  unit: 'mg',
  site: null,
  note: '',
  ...fields,
});

export const NO_READING = { value: null, systolic: null, diastolic: null, pulse: null, note: '' };
