import { idsOfRecord } from '../edit-log';
import type { Tracked } from '../model/fields';
import type { Collections } from '../model/records';
import { isSame } from '../same';
import { inTurn, mapInSteps, stretch, type Work } from '../work';
import { copiesOf, latestCopies } from './copies';
import { deletionTimes, isDeleted, outlasting } from './deletions';
import { holdingsOn, type Holding } from './holdings';
import { lastsAsLong, lastUses, OWNERS_AND_PARTS, type OwnerOrPart } from './uses';

type Holdings = Record<(typeof OWNERS_AND_PARTS)[number], ReadonlyMap<string, readonly Holding[]>>;

/** Adds a holding to those of its id. A copy is kept once, with the uses that last longest. */
function joined(holdings: readonly Holding[], { copy: arriving, use }: Holding) {
  const copy = holdings.find((one) => isSame(one.copy, arriving))?.copy ?? arriving;
  if (holdings.some((one) => one.copy === copy && lastsAsLong(one.use, use))) return holdings;
  const others = holdings.filter((one) => one.copy !== copy || !lastsAsLong(use, one.use));
  return [...others, { copy, use }];
}

/** The copies that no deletion covers and no later copy includes, and where each was held. */
export function* gatherCopies(
  sides: readonly Collections[],
  asOneDevice: boolean,
): Work<{ copies: Collections; holdings: Holdings }> {
  const deleted = deletionTimes(sides.flatMap((side) => side.deletions));
  const readerOf = (side: Collections) => ({
    side,
    ...holdingsOn(lastUses(asOneDevice ? sides : [side])),
  });
  const readers = yield* stretch(0, 0.1, mapInSteps(sides, readerOf, 1));

  function* gather(name: keyof Holdings) {
    const byId = new Map<string, readonly Holding[]>();
    function add(held: Holding) {
      const holding = outlasting(held, deleted);
      if (holding) byId.set(holding.copy.id, joined(byId.get(holding.copy.id) ?? [], holding));
    }
    for (const [at, { side, read }] of readers.entries()) {
      const adding = mapInSteps<OwnerOrPart, void>(side[name], (record) =>
        read(record).forEach(add),
      );
      yield* stretch(at / sides.length, (at + 1) / sides.length, adding);
    }
    return byId;
  }
  const holdings = yield* stretch(0.1, 0.7, inTurn(OWNERS_AND_PARTS, gather));

  const held = inTurn(OWNERS_AND_PARTS, (name) =>
    latestCopies([...holdings[name].values()].flat().map(({ copy }) => copy)),
  );
  const unowned = <Item extends Tracked>(pick: (side: Collections) => readonly Item[]) =>
    latestCopies(
      sides
        .flatMap(pick)
        .flatMap(copiesOf)
        .filter((copy) => !isDeleted(copy, deleted)),
    );
  const copies = {
    ...((yield* stretch(0.7, 0.9, held)) as Pick<Collections, keyof Holdings>),
    symptoms: yield* stretch(
      0.9,
      0.95,
      unowned((side) => side.symptoms),
    ),
    metrics: yield* stretch(
      0.95,
      1,
      unowned((side) => side.metrics),
    ),
    deletions: [...deleted].map(([id, at]) => ({ id, at })),
  };
  return { copies, holdings };
}

/** A merge's result, with what the next merge has to know of where its copies were held. */
export function* withSources(merged: Collections, holdings: Holdings): Work<Collections> {
  const { write } = holdingsOn(lastUses([merged]));
  const lists = yield* inTurn(OWNERS_AND_PARTS, (name) =>
    mapInSteps<OwnerOrPart, OwnerOrPart>(merged[name], (record) =>
      write(
        record,
        idsOfRecord(record).flatMap((id) => holdings[name].get(id) ?? []),
      ),
    ),
  );
  return { ...merged, ...lists } as Collections;
}
