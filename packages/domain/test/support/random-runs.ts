import * as fc from 'fast-check';

import { actions, fuzzing, perform, startingWorld, type Action } from './actions';
import { step } from './drafts';
import type { World } from './world';

const COURSE = { steps: [step('03-16', 2), step('03-21', 3)], endDate: '2027-04-13' };
const firstSchedule = fc.constantFrom(
  {},
  { amountAt: { '20:00': 2 } },
  { times: ['08:00'], pattern: 'everyNDays', intervalDays: 3, ...COURSE },
  { times: ['08:00'], pattern: 'weekly', ...COURSE },
);

type Check = (step: { before: World; after: World; action: Action; outcome }) => void;

/** Calls `check` after each saved action of each random run. */
export function afterEachSave(check: Check, { without = [], stock = 4 } = {}) {
  const property = fc.property(firstSchedule, actions(30, without), (schedule, run) => {
    const after = startingWorld(stock, schedule);
    for (const action of run) {
      const before = Object.assign(after.copy(), { records: after.records });
      const outcome = perform(after, action);
      if (outcome) check({ before, after, action, outcome });
    }
  });
  fc.assert(property, fuzzing(40));
}
