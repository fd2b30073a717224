import { minutesOf, type LocalTime } from '../calendar';

export interface PairedTime {
  time: LocalTime;
  /** A dose already belongs to it. */
  recorded: boolean;
}

interface Pairing<Gone, Appeared> {
  pairs: [Gone, Appeared][];
  score: number;
}

// One more pair outweighs any shift, and a minute of shift outweighs the tie-break.
const PAIR_SCORE = 1_000_000;
const MINUTE_COST = 10;
const RECORDED_TIE_BREAK = 1;

/**
 * Pairs the times that an edit took from a day with those it added: in order, as many as possible,
 * with the least total shift. Two recorded times never pair. An added time that has since been
 * recorded still pairs with an unrecorded one, so recording it cannot reshuffle the rest of the day.
 */
export function pairTimes<Gone extends PairedTime, Appeared extends PairedTime>(
  gone: readonly Gone[],
  appeared: readonly Appeared[],
): [Gone, Appeared][] {
  const none: Pairing<Gone, Appeared> = { pairs: [], score: 0 };
  // best[n]: the best pairing of the gone times so far with the first n + 1 that appeared.
  let best: Pairing<Gone, Appeared>[] = [];
  for (const from of gone) {
    const next: typeof best = [];
    appeared.forEach((to, n) => {
      const options = [next[n - 1] ?? none, best[n] ?? none];
      if (!(from.recorded && to.recorded)) {
        const rest = best[n - 1] ?? none;
        const shift = Math.abs(minutesOf(from.time) - minutesOf(to.time));
        const gain = PAIR_SCORE - shift * MINUTE_COST + (from.recorded ? RECORDED_TIE_BREAK : 0);
        options.push({ pairs: [...rest.pairs, [from, to]], score: rest.score + gain });
      }
      next.push(options.reduce((kept, option) => (option.score > kept.score ? option : kept)));
    });
    best = next;
  }
  return best.at(-1)?.pairs ?? [];
}
