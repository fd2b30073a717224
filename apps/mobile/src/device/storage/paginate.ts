import { mapInSteps, sharedRunLength, sharedStart } from '@treatment-log/domain';

import type { CollectionState } from './load-collection';
import type { Page, StoredRecord } from './page';

/** In characters. A page is longer only if a single record is. */
const PAGE_LENGTH = 64_000;

export interface UnwrittenPage {
  text: string;
  records: readonly StoredRecord[];
}

/** The list as the old pages that are still in it, found by identity, and the runs between them. */
function matchPages(list: readonly StoredRecord[], oldPages: readonly Page[]) {
  const byFirstRecord = new Map(oldPages.map((page) => [page.records[0], page]));
  const parts: (Page | StoredRecord[])[] = [];
  let runStart = 0;
  for (let index = 0; index < list.length;) {
    const page = byFirstRecord.get(list[index]);
    if (page && sharedRunLength(page.records, list, index) === page.records.length) {
      if (runStart < index) parts.push(list.slice(runStart, index));
      parts.push(page);
      index += page.records.length;
      runStart = index;
    } else {
      index++;
    }
  }
  if (runStart < list.length) parts.push(list.slice(runStart));
  return parts;
}

/** Cuts into pages of even size, so that a page that overflows leaves room in both halves. */
function split(records: readonly StoredRecord[], texts: string[], totalLength: number) {
  const pages: UnwrittenPage[] = [];
  let remaining = totalLength;
  for (let start = 0, end = 0; start < texts.length; start = end) {
    const target = remaining / Math.ceil(remaining / PAGE_LENGTH);
    let length = 0;
    for (let text = texts[end]; text && length < target; text = texts[++end]) {
      if (length > 0 && length + text.length + 1 > PAGE_LENGTH) break;
      length += text.length + 1;
    }
    remaining -= length;
    const text = `[${texts.slice(start, end).join(',')}]`;
    pages.push({ text, records: records.slice(start, end) });
  }
  return pages;
}

function* layOut(list: readonly StoredRecord[], oldPages: readonly Page[]) {
  const parts = matchPages(list, oldPages);
  const pages: (Page | UnwrittenPage)[] = [];
  for (let part = parts.shift(); part; part = parts.shift()) {
    if (!Array.isArray(part)) {
      pages.push(part);
      continue;
    }
    const texts = yield* mapInSteps(part, (record) => JSON.stringify(record));
    let length = texts.reduce((sum, text) => sum + text.length + 1, 0);
    if (length > PAGE_LENGTH) {
      pages.push(...split(part, texts, length));
      continue;
    }

    // A short run takes in the neighbours that fit, or pages would only ever get smaller.
    const takeIfFits = (neighbour: (typeof pages | typeof parts)[number] | undefined) => {
      if (!neighbour || !('seal' in neighbour) || length + neighbour.length > PAGE_LENGTH)
        return [];
      length += neighbour.length;
      return neighbour.records;
    };
    const before = takeIfFits(pages.at(-1));
    const after = takeIfFits(parts[0]);
    if (before.length > 0) pages.pop();
    if (after.length > 0) parts.shift();
    const records = before.concat(part, after);
    pages.push({ text: JSON.stringify(records), records });
  }
  return pages;
}

/** Lays a list out in pages, reusing every old page that it can. */
export function* paginate(list: readonly StoredRecord[], { pages, saved }: CollectionState) {
  // Pages before the first change need no comparing, but the last of them may take in a short run.
  const unchanged = sharedStart(saved, list);
  let [kept, start, end] = [0, 0, 0];
  for (const [index, { records }] of pages.entries()) {
    if (end + records.length > unchanged) break;
    [kept, start] = [index, end];
    end += records.length;
  }
  return [...pages.slice(0, kept), ...(yield* layOut(list.slice(start), pages.slice(kept)))];
}
