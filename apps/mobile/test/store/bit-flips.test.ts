import * as fc from 'fast-check';

import { disk, files } from '../support/doubles';
import {
  exported,
  loseSecondCopy,
  records,
  snapshot,
  start,
  startWithHistory,
  state,
} from './phone';

const FLIPS_PER_VALUE = 8;

function flipped(text: string, bit: number) {
  const bytes = Buffer.from(text);
  bytes[(bit >> 3) % bytes.length] ^= 1 << (bit & 7);
  return bytes.toString();
}

/** Launches after each flip. Half of them fall near the start, on the checksum and the format. */
async function afterEachFlip(valuesOf: () => Map<string, string>, check: (key: string) => void) {
  const restore = snapshot();
  const bit = fc.noBias(fc.oneof(fc.nat(8 * 130), fc.nat(2 ** 30)));
  for (const [seed, [key, text]] of [...valuesOf()].entries()) {
    for (const at of fc.sample(bit, { seed, numRuns: FLIPS_PER_VALUE })) {
      restore();
      valuesOf().set(key, flipped(text, at));
      await start();
      expect(state().phase).toBe('ready');
      expect(records().settings.acceptedWelcome).toBe(true);
      check(key);
    }
  }
}

let whole;
beforeEach(async () => {
  await startWithHistory();
  whole = records();
});

const expectHarmless = () => expect([state().damaged, records()]).toEqual([[], whole]);

test('with a second copy, a flipped bit in storage is harmless', () =>
  afterEachFlip(() => disk.values, expectHarmless));

test('a flipped bit in the second copy is harmless', () =>
  afterEachFlip(() => files.kept, expectHarmless));

test('with no second copy, it is noticed or harmless, changes no record, and an export imports', async () => {
  loseSecondCopy();
  const genuine = new Set(
    Object.values(whole).flatMap((list) => [list].flat().map((one) => JSON.stringify(one))),
  );
  await afterEachFlip(
    () => disk.values,
    (key) => {
      const kind = key.split('/')[1];
      if (!(kind in whole)) return expectHarmless();
      expect(state().damaged).toEqual([kind]);
      expect({ ...records(), [kind]: null }).toEqual({ ...whole, [kind]: null });
      const left = kind === 'settings' ? [] : records()[kind];
      expect(left.filter((one) => !genuine.has(JSON.stringify(one)))).toEqual([]);
      expect(exported().doses).toHaveLength(records().doses.length);
    },
  );
});
