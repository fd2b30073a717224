import type { TreatmentHistory } from '../history/history';

export const wantsSchedule = ({ treatment, schedules }: TreatmentHistory) =>
  treatment.status === 'active' && !treatment.asNeeded && schedules.length === 0;
