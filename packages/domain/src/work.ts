/** Long work that pauses now and then, giving how far it has come from 0 to 1. */
export type Work<Result> = Generator<number, Result, void>;

/** Does the work without pausing. */
export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** Work as the stretch of a larger one that runs from `from` to `to`. */
export function* stretch<Result>(from: number, to: number, work: Work<Result>): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

/** Does the work for each of some names, and gives the results by name. */
export function* inTurn<Name extends string, Result>(
  names: readonly Name[],
  workFor: (name: Name) => Work<Result>,
): Work<Record<Name, Result>> {
  const results = {} as Record<Name, Result>;
  for (const [at, name] of names.entries()) {
    results[name] = yield* stretch(at / names.length, (at + 1) / names.length, workFor(name));
  }
  return results;
}

const BATCH = 250;

/** `map`, with a pause after each batch. */
export function* mapInSteps<Item, Result>(
  list: readonly Item[],
  convert: (item: Item) => Result,
  batch = BATCH,
): Work<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < list.length; start += batch) {
    for (const item of list.slice(start, start + batch)) results.push(convert(item));
    yield results.length / list.length;
  }
  return results;
}
