import * as fc from 'fast-check';

import { lastUses, latestUseIn, OWNERS_AND_PARTS, type OwnerOrPart } from '../../src/merge/uses';
import { correctClock, DAY_MS, type Records } from './domain';
import {
  actions,
  fuzzing,
  KINDS,
  longest,
  perform,
  startingWorld,
  type Action,
  type Kind,
} from './actions';
import type { World } from './world';

const YEAR_MS = 365 * DAY_MS;

/** Most runs keep to one topic, so that the devices often change the same thing. */
const TOPICS: Kind[][] = [
  ['take', 'take', 'skip', 'takeOneOff', 'editAmount', 'editStatus', 'editTime', 'deleteDose'],
  ['take', 'take', 'editTimes', 'editPattern', 'stepUp', 'addStep', 'editEndDate', 'wait'],
  ['take', 'take', 'addSchedule', 'addSchedule', 'deleteSchedule', 'stepUp', 'undo'],
  ['take', 'recordAll', 'restock', 'count', 'openNewOne', 'deleteDose', 'editRate', 'wait'],
  ['take', 'pause', 'resume', 'undo', 'wait'],
  ['takeEarlyOrLate', 'takeEarlyOrLate', 'editPattern', 'editStart', 'countFromDose', 'wait'],
  ['takeEarlyOrLate', 'editPattern', 'editPattern', 'addSchedule', 'editEndDate', 'wait'],
  ['take', 'take', 'deleteTreatment', 'editNotes', 'editAmount', 'deleteDose', 'editTimes', 'undo'],
  ['take', 'deleteTreatment', 'deleteSupply', 'deleteSupply', 'restock', 'count', 'editRate'],
  [],
];

/** A few kinds at random meet each other far more often than they would among all. */
const anyTopic = fc.oneof(
  fc.constantFrom(...TOPICS),
  fc
    .shuffledSubarray(KINDS, { minLength: 2, maxLength: 6 })
    .map((kinds): Kind[] => ['take', ...kinds]),
);

function onTopic(run: Action[], picks: number[], topic: Kind[]) {
  return run.map((action, at) => ({
    ...action,
    kind: topic[picks[at] % topic.length] ?? action.kind,
  }));
}

interface RunOptions {
  without?: Kind[];
  stock?: number;
  /** Whether a device's clock is sometimes a year ahead. */
  wrongClocks?: boolean;
  runs?: number;
}

/**
 * Calls `check` with three devices that share a past, and have since gone their own ways and now
 * and then merged one another's exports. Their clocks are right again by then.
 */
export function forThreeDevices(
  check: (devices: World[]) => void,
  { without = [], stock = 4, wrongClocks = true, runs = 60 }: RunOptions = {},
) {
  const turn = fc.record({
    device: fc.nat(2),
    run: actions(4, without),
    picks: fc.array(fc.nat(99), { minLength: 4, maxLength: 4 }),
    clockAhead: fc.nat(7).map((n) => wrongClocks && n === 7),
    mergesFrom: fc.constantFrom(0, 0, 0, 1, 2),
  });
  const turns = fc
    .tuple(fc.array(turn, { maxLength: longest(8), size: 'max' }), anyTopic)
    .map(([list, kinds]) => {
      const topic = kinds.filter((kind) => !without.includes(kind));
      return list.map(({ picks, run, ...rest }) => ({ ...rest, run: onTopic(run, picks, topic) }));
    });
  const property = fc.property(actions(8, without), turns, (shared, later) => {
    const first = startingWorld(stock);
    shared.forEach((action) => perform(first, action));
    const devices = [first, first.copy('b'), first.copy('c')];
    let trueTime = first.now.getTime();

    for (const { device, run, clockAhead, mergesFrom } of later) {
      const [world, offset] = [devices[device], clockAhead ? YEAR_MS : 0];
      world.now = new Date(trueTime + 1000 + offset);
      world.run(correctClock);
      run.forEach((action) => perform(world, action));
      trueTime = world.now.getTime() - offset + 1000;
      if (mergesFrom === 0) continue;
      world.now = new Date(trueTime);
      world.merge(devices[(device + mergesFrom) % 3]);
    }
    for (const world of devices) world.now = new Date(trueTime + 1000);
    check(devices);
  });
  fc.assert(property, fuzzing(runs));
}

/** The records without what one device notes about its own clock, and sources that have lapsed. */
export function sharedPartOf({ records }: World): Records {
  const { setBack, ...settings } = records.settings;
  const latestUseAt = latestUseIn(lastUses([records]));
  const withoutLapsed = ({ sources, ...record }: OwnerOrPart) =>
    sources?.latestUseAt === latestUseAt ? { ...record, sources } : record;
  const lists = OWNERS_AND_PARTS.map((name) => [name, records[name].map(withoutLapsed)]);
  return { ...records, settings, ...Object.fromEntries(lists) };
}

/** A copy of a device after it has merged some files, all at the same instant. */
export function afterMerging(device: World, files: (World | Records)[]): World {
  const world = device.copy('merged');
  for (const file of files) {
    world.merge(file);
    world.now = device.now;
  }
  return world;
}

export const ORDERS = ['012', '021', '102', '120', '201', '210'].map((order) =>
  [...order].map(Number),
);
