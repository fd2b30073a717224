// JSON.parse cannot pause or stop early, and a parser in JavaScript takes thirty times as long. So
// the file's lists are cut into batches at their brackets, and JSON.parse still reads every byte.
import type { Work } from '../work';

/** Skips strings and plain values, up to and including the next bracket. */
const NEXT_BRACKET = /[^"[\]{}]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"[\]{}]*)*[[\]{}]/y;

const SEPARATOR = /^\s*,/;

const BATCH_LENGTH = 64_000;
/** Of one record, or of all that lies outside the lists. */
const MOST_CHARACTERS = 4_000_000;
/** Over a hundred years of heavy use. */
const MOST_RECORDS = 1_000_000;

export interface SplitJson {
  /** The top-level object, with each list as the indexes of its batches. */
  outline: string;
  /** A list's items, without the brackets around them. */
  batches: string[];
  /** False if it stopped at one of the limits. The outline then closes what has been read. */
  complete: boolean;
}

export function* splitJson(text: string): Work<SplitJson> {
  const next = new RegExp(NEXT_BRACKET);
  const batches: string[] = [];
  let [outline, start, depth, records, firstBatch] = ['', 0, 0, 0, -1];
  const indexes = () => batches.map((_batch, index) => index).slice(firstBatch);
  const stopped = () => ({
    outline: firstBatch < 0 ? '' : `${outline}${indexes().join()}]}`,
    batches,
    complete: false,
  });

  while (next.test(text)) {
    const end = next.lastIndex;
    const bracket = text[end - 1];
    const inList = firstBatch >= 0;
    if (end - start + (inList ? 0 : outline.length) > MOST_CHARACTERS) return stopped();
    depth += bracket === '[' || bracket === '{' ? 1 : -1;

    if (!inList && depth === 2 && bracket === '[') {
      outline += text.slice(start, end);
      [start, firstBatch] = [end, batches.length];
    } else if (inList && depth === 1) {
      batches.push(text.slice(start, end - 1));
      outline += indexes().join();
      [start, firstBatch] = [end - 1, -1];
    } else if (inList && depth === 2) {
      if (++records > MOST_RECORDS) return stopped();
      if (end - start < BATCH_LENGTH) continue;
      const [separator] = SEPARATOR.exec(text.slice(end, end + 100)) ?? [];
      if (!separator) continue;
      batches.push(text.slice(start, end));
      start = end + separator.length;
      yield end / text.length;
    }
  }
  // Whatever is cut short or unbalanced is left for JSON.parse to refuse.
  return { outline: outline + text.slice(start, start + MOST_CHARACTERS), batches, complete: true };
}
