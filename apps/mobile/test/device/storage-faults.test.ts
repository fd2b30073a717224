import { EMPTY_RECORDS, type Records } from '@treatment-log/domain';

import { disk, resetPhone } from '../support/doubles';
import { install, launch, recordsOn } from './launch-storage';
import { dose, history, many, oneMoreDose, supply } from './sample-records';

interface Scenario {
  start: Records | null;
  values(records: Records): Partial<Records>;
  clears?: boolean;
}

const start = history(250);
const SCENARIOS: Record<string, Scenario> = {
  'the first save': { start: null, values: () => history(120) },
  'an append': { start, values: (records) => oneMoreDose(records, 999) },
  'an edit in the middle': {
    start,
    values: ({ doses }) => ({ doses: doses.with(125, dose(125, 'Edited')), supplies: [supply(7)] }),
  },
  'a delete': {
    start,
    values: ({ doses, adjustments }) => ({
      doses: doses.slice(1),
      adjustments: adjustments.slice(1),
    }),
  },
  'a bulk replace': { start, values: () => ({ ...history(10), doses: many(300, dose, 1000) }) },
  clearAll: { start, values: ({ settings }) => ({ settings }), clears: true },
};

async function prepare(scenario: Scenario) {
  resetPhone();
  if (scenario.start) await install(scenario.start);
  const { storage, records: before } = await launch();
  const values = scenario.values(before);
  const after = { ...(scenario.clears ? EMPTY_RECORDS : before), ...values };
  const attempt = () =>
    (scenario.clears ? storage.clearAll(values) : storage.saveAll(values)).then(
      () => true,
      () => false,
    );
  return { storage, before, after, attempt };
}

/** The steps of the scenario when nothing goes wrong. */
async function stepsOf(scenario: Scenario) {
  const { attempt } = await prepare(scenario);
  const stepsBefore = disk.steps;
  await attempt();
  return many(disk.steps - stepsBefore, (step) => step, 1);
}

async function expectAfterRestart(expected: Records) {
  disk.recover();
  const { records, damaged, returned } = await launch();
  expect({ records, damaged, returned }).toEqual({ records: expected, damaged: [], returned: {} });

  // Nothing is left on the disk but the live records.
  const pages = [...disk.values].filter(([key]) => !/root|reserve/.test(key));
  const stored = pages.flatMap(([key]) => recordsOn(key)).filter((record) => record.id);
  expect(stored).toHaveLength(Object.values(records).filter(Array.isArray).flat().length);
}

const FAULTS = {
  'a crash': (step: number) => disk.crashAt(step),
  'a failed write': (step: number) => disk.failAt(step),
  'a write that rejects but lands': (step: number) => disk.failAt(step, { landed: true }),
};

describe.each(Object.entries(SCENARIOS))('%s', (_, scenario) => {
  test.each(Object.entries(FAULTS))('is all or nothing with %s at any step', async (_, arm) => {
    const outcomes = new Set<boolean>();
    for (const step of await stepsOf(scenario)) {
      const { before, after, attempt } = await prepare(scenario);
      arm(step);
      const saved = await attempt();
      outcomes.add(saved);
      await expectAfterRestart(saved ? after : before);
    }
    expect(outcomes).toEqual(new Set([false, true]));
  });

  test('does not spoil the next save when it fails', async () => {
    for (const step of await stepsOf(scenario)) {
      const { storage, before, after, attempt } = await prepare(scenario);
      disk.failAt(step, { landed: true });
      const held = (await attempt()) ? after : before;
      const doses = [...held.doses, dose(5000)];
      await storage.save('doses', doses);
      await expectAfterRestart({ ...held, doses });
    }
  });
});

test('a root that landed and could not be taken back still has its pages', async () => {
  const { storage, after, attempt } = await prepare(SCENARIOS['an append']!);
  const rootStep = disk.steps + 4;
  // The root lands and rejects; then the write that would restore the old one fails too.
  Object.defineProperty(disk, 'fault', {
    configurable: true,
    get: () =>
      disk.steps === rootStep
        ? { step: rootStep, kind: 'failAfterLanding' }
        : { step: rootStep + 1, kind: 'fail' },
  });
  const saved = await attempt();
  Object.defineProperty(disk, 'fault', { value: null, writable: true });
  expect(saved).toBe(false);
  await storage.renew();
  await expectAfterRestart(after);
});
