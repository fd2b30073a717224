import {
  DEFAULT_SETTINGS,
  EMPTY_RECORDS,
  type DoseEntry,
  type Records,
  type SupplyAdjustment,
  type SupplyItem,
} from '@treatment-log/domain';

const idOf = (kind: string, index: number) => `${kind}-${index}`.padEnd(32, '.');
const instant = (index: number) => new Date(Date.UTC(2016, 0, 1) + index * 8_640_000).toISOString();

export function dose(index: number, note = ''): DoseEntry {
  const at = instant(index);
  const date = at.slice(0, 10);
  return {
    id: idOf('dose', index),
    createdAt: at,
    updatedAt: at,
    treatmentId: idOf('treatment', 0),
    scheduleId: idOf('schedule', 0),
    scheduledFor: at,
    occurrence: {
      date,
      time: '08:00',
      dayTimes: ['08:00', '20:00'],
      alongside: [],
      recordedOn: date,
    },
    oneOff: false,
    at,
    takenAt: at,
    status: 'taken',
    amount: 5,
    unit: 'mg',
    site: null,
    note,
    draws: [{ supplyId: idOf('supply', 0), used: 1, perDoseUse: 1, perAmount: null }],
  };
}

export const adjustment = (index: number): SupplyAdjustment => ({
  id: idOf('adjustment', index),
  supplyId: idOf('supply', 0),
  delta: -1,
  reason: 'dose',
  at: instant(index),
  doseId: idOf('dose', index),
});

export const supply = (quantity: number): SupplyItem => ({
  id: idOf('supply', 0),
  createdAt: instant(0),
  updatedAt: instant(0),
  treatmentId: null,
  name: 'Tablets',
  unit: 'tablet',
  lowThreshold: 5,
  perDoseUse: 1,
  perAmount: null,
  openedOn: null,
  useWithinDays: null,
  quantity,
  stockedFrom: instant(0),
  countedAt: null,
});

export const many = <Item>(count: number, make: (index: number) => Item, from = 0) =>
  Array.from({ length: count }, (_, index) => make(from + index));

export const history = (doses: number, adjustments = doses): Records => ({
  ...EMPTY_RECORDS,
  doses: many(doses, (index) => dose(index)),
  adjustments: many(adjustments, adjustment),
  supplies: [supply(100)],
  settings: { ...DEFAULT_SETTINGS, acceptedWelcome: true },
});

/** The three collections that recording a dose changes. */
export const oneMoreDose = (records: Records, index: number) => ({
  doses: [...records.doses, dose(index)],
  adjustments: [...records.adjustments, adjustment(index)],
  supplies: [supply(index)],
});
