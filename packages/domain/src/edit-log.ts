// Each record lists its edits, so a merge can tell an older copy from one that went its own way.
import type { LoggedEdit, Tracked } from './model/fields';
import type { Schedule, ScheduleVersion } from './model/schedule';
import type { Treatment } from './model/treatment';
import { partsOfPlan, planFrom } from './patterns/plan-parts';
import { isSame } from './same';

/** Names any change to a schedule's versions, beside the parts of the plan that it changed. */
export const PLAN = 'plan';

const isSchedule = (record: object): record is Schedule => 'earlierVersions' in record;
const isTreatment = (record: object): record is Treatment => 'pauses' in record;

type Fields = Record<string, unknown>;

const differing = (a: Fields, b: Fields) =>
  Object.keys({ ...a, ...b })
    .filter((name) => !isSame(a[name], b[name]))
    .sort();

/** A record without the fields that only say how it came about. */
export function contentOf(record: Tracked): Fields {
  const { id, createdAt, updatedAt, edits, mergedIds, mergedFrom, sources, ...content } = record;
  return content;
}

/** A step that has passed into the amount is no change. */
const changedPartsOf = (before: ScheduleVersion, after: ScheduleVersion) => [
  PLAN,
  ...differing(
    partsOfPlan(planFrom(before, after.effectiveFrom)),
    partsOfPlan(planFrom(after, after.effectiveFrom)),
  ),
];

const OUTSIDE_PLAN = ['apartFrom', 'endDate', 'reminders', 'uncut'];

export function changedFields(before: Tracked, after: Tracked): string[] {
  const fields = differing(contentOf(before), contentOf(after));
  if (!isSchedule(before) || !isSchedule(after)) return fields;
  const outside = fields.filter((name) => OUTSIDE_PLAN.includes(name));
  return outside.length < fields.length ? [...outside, ...changedPartsOf(before, after)] : outside;
}

/** What a record's versions or pauses tell of its edits. A local time stands in for the instant. */
export function evidentEdits(record: Tracked): LoggedEdit[] {
  const dated = (date: string, time: string, fields: string[]) => {
    const at = `${date}T${time}:00.000Z`;
    return { at: at < record.updatedAt ? at : record.updatedAt, stampedAt: at, fields };
  };
  if (isTreatment(record)) {
    return record.pauses.flatMap(({ from, resumed }) => [
      dated(from, '00:00', ['status']),
      ...(resumed ? [dated(resumed.date, resumed.time, ['status'])] : []),
    ]);
  }
  if (!isSchedule(record)) return [];
  return [...record.earlierVersions, record].map((version, index) => {
    const previous = record.earlierVersions[index - 1];
    const fields = previous ? changedPartsOf(previous, version) : [PLAN];
    return dated(version.saved.date, version.saved.time, fields);
  });
}

/** A record's edits. One that left no entry, as in a file edited by hand, names no fields. */
export function editsOf(record: Tracked): LoggedEdit[] {
  const { createdAt, updatedAt, edits } = record;
  const logged = edits ?? [];
  if (updatedAt <= createdAt || logged.some(({ at }) => at >= updatedAt)) return logged;
  return [...(edits ?? evidentEdits(record)), { at: updatedAt }];
}

/** The ids by which copies elsewhere may know a record. */
export function idsOfRecord({ id, mergedIds = [] }: Pick<Tracked, 'id' | 'mergedIds'>) {
  return [id, ...mergedIds];
}

type Apart = Tracked & { apartFrom?: string[] };

/** Whether a record was saved beside another, and so is not that one. */
export const namesAsApart = ({ apartFrom = [] }: Apart, other: Tracked) =>
  idsOfRecord(other).some((id) => apartFrom.includes(id));

export const areNamedApart = (a: Apart, b: Apart) => namesAsApart(a, b) || namesAsApart(b, a);

/** What one record for several copies or twins is apart from. */
export function apartFromAll(records: readonly Apart[]) {
  const lists = records.flatMap(({ apartFrom }) => (apartFrom ? [apartFrom] : []));
  return lists.length > 0 ? { apartFrom: [...new Set(lists.flat())].sort() } : {};
}

/** What makes an edit the same one in every copy. */
export const keyOfEdit = ({ at, stampedAt, fields = [] }: LoggedEdit) =>
  `${stampedAt ?? at} ${fields.join()}`;

/** When any of some fields was last changed. Empty if none was. */
export const changedAt = (record: Tracked, isWanted: (field: string) => boolean) =>
  editsOf(record).findLast(({ fields }) => fields?.some(isWanted))?.at ?? '';

/** When the record last had an edit that names no fields. Empty if it had none. */
export const vaguelyChangedAt = (record: Tracked) =>
  editsOf(record).findLast(({ fields }) => !fields)?.at ?? '';

/** Names an edit that changes nothing, and only lets a record outlast a deletion. */
export const KEPT = 'kept';

/** The app changes these by itself, which says nothing of whether the user wants the record. */
const KEPT_UP_BY_THE_APP = ['apartFrom', 'draws', 'occurrence', 'scheduleId'];

export const lastChangeOf = (copy: Tracked) =>
  editsOf(copy).findLast(({ fields }) => !fields?.every((one) => KEPT_UP_BY_THE_APP.includes(one)))
    ?.at ?? copy.createdAt;
