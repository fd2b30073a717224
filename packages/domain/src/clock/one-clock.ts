import { laterOf } from '../calendar';
import { mergeLists } from '../merge/merge-lists';
import { EMPTY_RECORDS, type Collections, type Records } from '../model/records';
import type { SetBack } from '../model/settings';
import { finish } from '../work';
import { withTrueClock } from './correct-clock';
import { pullBack } from './pull-back';
import { putForward } from './put-forward';
import type { Stamped } from './stamps';

interface Sides {
  own: Collections;
  other: Collections;
  setBack?: SetBack;
}

const plansOf = ({ treatments, schedules }: Collections) => ({
  ...EMPTY_RECORDS,
  treatments,
  schedules,
});

/** Two sides, ready to merge, and what it takes to put their merge forward again. */
export function onOneClock(ours: Records, theirs: Stamped, now: Date): Sides {
  const corrected = withTrueClock(ours, now);
  const { setBack: ownSetBack } = corrected.settings;
  const own = pullBack(corrected, now);
  if (own.isBehind) return { own: own.lists, other: theirs };

  const other = pullBack(theirs, now);
  const setBack = ownSetBack ?? other.setBack;
  if (!setBack) return { own: own.lists, other: other.lists };
  const uncorrected = ownSetBack ? putForward(own.lists, ownSetBack) : own.lists;
  // The file's history runs on past the present, so it is our clock that is wrong.
  if (other.isBehind) return { own: uncorrected, other: other.lists };

  const { treatments, schedules } = finish(
    mergeLists([uncorrected, theirs].map(plansOf), { asOneDevice: true }),
  );
  return {
    own: own.lists,
    other: other.lists,
    setBack: {
      at: setBack.at,
      until: laterOf(setBack.until, other.setBack?.until ?? ''),
      stamps: { ...other.setBack?.stamps, ...setBack.stamps },
      treatments: [...treatments],
      schedules: [...schedules],
      merged: true,
    },
  };
}
