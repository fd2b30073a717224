import type { Change } from './change';
import { editSorted } from './edit-sorted';
import { carryDoseIndex } from './history/dose-index';
import type { Records } from './model/records';
import { byEntryTime, compareText, type Order } from './sorted';

const byCreation: Order<{ createdAt: string }> = (a, b) => compareText(a.createdAt, b.createdAt);
const byTime: Order<{ at: string }> = (a, b) => compareText(a.at, b.at);

/** Collections that the change leaves alone keep their identity, which is how a save skips them. */
export function applyChange(records: Records, change: Change): Records {
  const doses = editSorted(records.doses, change.doses, byEntryTime);
  if (change.doses) carryDoseIndex(records.doses, doses, change.doses);
  return {
    treatments: editSorted(records.treatments, change.treatments, byCreation),
    schedules: editSorted(records.schedules, change.schedules, byCreation),
    doses,
    supplies: editSorted(records.supplies, change.supplies, byCreation),
    adjustments: editSorted(records.adjustments, change.adjustments, byTime),
    symptoms: editSorted(records.symptoms, change.symptoms, byEntryTime),
    metrics: editSorted(records.metrics, change.metrics, byEntryTime),
    deletions: editSorted(records.deletions, change.deletions, byTime),
    settings: change.settings ?? records.settings,
  };
}
