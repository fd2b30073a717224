import { isAfterOnClock } from '../calendar';
import type { Treatment } from '../model/treatment';
import { compareText, groupBy } from '../sorted';
import { combineFields, lastToChange } from './combine';
import { withoutOlder } from './copies';
import { editsOf } from '../edit-log';
import type { Tracked } from '../model/fields';

type Pause = Treatment['pauses'][number];

const STATUS = ['status', 'restoresTo', 'pauses'] as const;

const statusEditsOf = (copy: Tracked) =>
  editsOf(copy).filter(({ fields }) => STATUS.some((field) => fields?.includes(field)));

/** A day can hold several pauses, so they are matched by their day and their place in it. */
const keyed = ({ pauses }: Treatment) =>
  [...groupBy(pauses, ({ from }) => from)].flatMap(([from, sameDay]) =>
    sameDay.map((pause, index) => ({ key: `${from} ${String(index).padStart(4)}`, pause })),
  );

/** Where two sides resumed one pause, the earlier resume hides no dose. */
const firstResumed = (a: Pause, b: Pause) =>
  b.resumed && (!a.resumed || isAfterOnClock(a.resumed, b.resumed)) ? b : a;

/** Every side's pauses. Only the side that decides the status can leave one open. */
function combinePauses(copies: readonly Treatment[], decider: Treatment): Pause[] {
  const matched = [...groupBy(copies.flatMap(keyed), ({ key }) => key)]
    .sort(([a], [b]) => compareText(a, b))
    .map(([, same]) => same.map(({ pause }) => pause).reduce(firstResumed));
  const resumes = matched
    .flatMap(({ resumed }) => resumed ?? [])
    .sort((a, b) => compareText(a.at, b.at));
  const ended = matched.map((pause) => ({
    ...pause,
    resumed: pause.resumed ?? resumes.find(({ date }) => date >= pause.from) ?? null,
  }));

  const closed = ended.filter(({ resumed }) => resumed);
  const ownOpen = decider.pauses.find(({ resumed }) => !resumed);
  if (!ownOpen) return closed;
  const isEarlierOpen = ({ from, resumed }: Pause) => !resumed && from < ownOpen.from;
  return [...closed, ended.find(isEarlierOpen) ?? ownOpen];
}

export function combineTreatments(copies: readonly Treatment[]): Treatment {
  const contenders = withoutOlder(copies, statusEditsOf);
  const decider = lastToChange(contenders, STATUS);
  return {
    ...combineFields(copies, [['concentration', 'concentrationUnit']]),
    status: decider.status,
    restoresTo: decider.restoresTo,
    pauses: contenders.length > 1 ? combinePauses(contenders, decider) : decider.pauses,
  };
}
