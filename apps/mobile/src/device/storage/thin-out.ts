// Deleting a treatment touches every page of its history. If there is no room to write them again,
// the root says which records of each still count, and the pages are renewed at the next launch.
import type { Page, StoredRecord } from './page';

/** One bit for each record of a page, after a leading 1 that keeps the zeros. */
const maskOf = (bits: string) => BigInt(`0b1${bits}`).toString(16);
const bitsOf = (mask: string) => BigInt(`0x${mask}`).toString(2).slice(1);

export function keptBy<Item>(mask: string | undefined, records: Item[]) {
  if (mask === undefined) return records;
  const bits = bitsOf(mask);
  return records.filter((_, index) => bits[index] === '1');
}

/** The same pages, holding only what is in `list`. Null if `list` has anything that they lack. */
export function thinOut(list: readonly StoredRecord[], pages: readonly Page[]) {
  let next = 0;
  const thinned = pages.flatMap((page): Page[] => {
    const stays = page.records.map((record) => record === list[next] && ++next > 0);
    const records = page.records.filter((_, index) => stays[index]);
    if (records.length === 0) return [];
    if (records.length === stays.length) return [page];

    const [serial, recordCount, mark, mask] = page.seal;
    const before = mask === undefined ? '1'.repeat(stays.length) : bitsOf(mask);
    const bits = before.replace(/1/g, () => (stays.shift() ? '1' : '0'));
    return [
      { ...page, seal: [serial, recordCount, mark, maskOf(bits)], records, stale: 'outdated' },
    ];
  });
  return next === list.length ? thinned : null;
}
