import { correctClock, isClockInDoubt } from '@treatment-log/domain';

import { dispatch, recordsStore } from './records-store';

/** Lets Today show the present once the clock is right again. If this fails, the next save does it. */
export async function mendClock() {
  if (isClockInDoubt(recordsStore.getState().records, new Date())) await dispatch(correctClock);
}
