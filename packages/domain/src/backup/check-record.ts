import { parseISO } from 'date-fns/parseISO';
import type { z } from 'zod';

import type { CollectionName, RecordOf } from '../model/records';
import type { Schedule } from '../model/schedule';
import type { Treatment } from '../model/treatment';
import { versionsOf } from '../patterns/versions';

/** Without its offset, a time could be any zone's. */
const HAS_OFFSET = /[T ].*(Z|[+-]\d\d(:?\d\d)?)$/;

type Fields = Record<PropertyKey, unknown>;

/** Rewrites the ISO 8601 instant at a path as the app writes them. */
function makePlain(fields: Fields, [key = '', ...deeper]: PropertyKey[]): void {
  if (deeper.length > 0) return makePlain(fields[key] as Fields, deeper);
  const text = String(fields[key]).toUpperCase();
  fields[key] = (HAS_OFFSET.test(text) && parseISO(text).toJSON()) || text;
}

/** Checks a value from a file. Instants that fail are respelled in place, and checked again. */
export function checkLeniently<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  upgrade = (old: unknown) => old,
) {
  const parsed = schema.safeParse(upgrade(value));
  if (parsed.success) return parsed;
  for (const issue of parsed.error.issues) {
    if (issue.code === 'invalid_format' && issue.format === 'datetime')
      makePlain(value as Fields, issue.path);
  }
  return schema.safeParse(upgrade(value));
}

export type OwnFault = 'versionsOutOfOrder' | 'pausesAtOdds' | 'tooManyChanges' | 'implausibleTime';

/** More than one change a day for ten years. */
const MOST_CHANGES = 4000;
/** Each is one device's own course. */
const MOST_COPIES = 100;

function scheduleFault(schedule: Schedule): OwnFault | null {
  const dates = versionsOf(schedule).map(({ effectiveFrom }) => effectiveFrom ?? '');
  if (dates.length > MOST_CHANGES) return 'tooManyChanges';
  const inOrder = dates.every((date, at) =>
    at === 0 ? date === '' : date > (dates[at - 1] ?? ''),
  );
  return inOrder ? null : 'versionsOutOfOrder';
}

function treatmentFault({ status, pauses }: Treatment): OwnFault | null {
  if (pauses.length > MOST_CHANGES) return 'tooManyChanges';
  const open = pauses.filter(({ resumed }) => !resumed);
  return open.length === (status === 'active' ? 0 : 1) ? null : 'pausesAtOdds';
}

const isPlausible = (at: string) => at >= '1970' && at < '2199-12-31';

/** What is wrong with a record whose fields are each valid. The app itself makes none of these. */
export function ownFault(record: RecordOf<CollectionName>): OwnFault | null {
  const copies: readonly (RecordOf<CollectionName> | number)[] = [
    ...(('mergedFrom' in record && record.mergedFrom) || []),
    ...(('sources' in record && record.sources?.copies.map(({ copy }) => copy)) || []),
  ];
  if (copies.length > MOST_COPIES) return 'tooManyChanges';
  const [inCopy = null] = copies.flatMap(
    (copy) => (typeof copy !== 'number' && ownFault(copy)) || [],
  );
  if ('pauses' in record) return treatmentFault(record) ?? inCopy;
  if ('earlierVersions' in record) return scheduleFault(record) ?? inCopy;
  return 'takenAt' in record && !isPlausible(record.at) ? 'implausibleTime' : inCopy;
}
