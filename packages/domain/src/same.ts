type Fields = Record<string, unknown>;

const hasFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

/** Whether two values would be stored alike: the order of keys and undefined fields don't count. */
export function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!hasFields(a) || !hasFields(b)) return false;
  for (const key in a) if (!isSame(a[key], b[key])) return false;
  for (const key in b) if (a[key] === undefined && b[key] !== undefined) return false;
  return true;
}

/** One text for values that are the same, by which a tie is broken alike on every device. */
export const canonicalText = (value: unknown) =>
  JSON.stringify(value ?? null, (_key, inner: unknown) =>
    hasFields(inner) && !Array.isArray(inner)
      ? Object.fromEntries(Object.entries(inner).sort(([a], [b]) => (a < b ? -1 : 1)))
      : inner,
  );
