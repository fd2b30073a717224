import { within } from 'expo-router/testing-library';
import { Dimensions, ScrollView } from 'react-native';

import { choose, field, fill, launch, pick, press, records, restart, screen } from '../support/app';
import { setKeyboard } from '../support/device-events';
import { disk } from '../support/doubles';
import {
  backToToday,
  expectRows,
  launchWithRoutine,
  open,
  openTreatment,
  SAVE_FAILED,
  sees,
  stock,
  take,
} from '../support/routine';

it('lists one 08:00 dose for a new daily schedule, also after a restart', async () => {
  await launch();
  await press('Add treatment');
  await fill('Name', 'Semaglutide');
  await press('Save');
  await press('Semaglutide');
  await press('Add schedule');
  await fill('Amount', '0.25');
  await choose('Daily');
  await press('Save');
  await press('Add supply');
  await fill('Quantity on hand', '10');
  await press('Save');
  sees(/10 doses left/);
  await backToToday();
  expectRows(/08:00 · 0.25 mg.*Due/);
  await restart();
  expectRows(/08:00 · 0.25 mg.*Due/);
});

it('blocks a schedule with no pattern or with a repeated time', async () => {
  await launchWithRoutine();
  await openTreatment();
  await press('Add schedule');
  await fill('Amount', '1');
  await press('Add time');
  await pick('Time 2', '2027-01-04T08:00');
  await press('Save');
  sees('Choose one of the options');
  sees('Each time can be listed only once');
  expect(records().schedules).toHaveLength(1);
});

it('keeps the form after a failed write, and asks before discarding it', async () => {
  await launch();
  await press('Add treatment');
  await fill('Name', 'Semaglutide');
  disk.failAt(1);
  await press('Save');
  sees(SAVE_FAILED);
  await press('Back');
  await press('Keep editing');
  expect(field('Name')).toHaveDisplayValue('Semaglutide');
  await press('Back');
  await press('Discard');
  sees('No treatments yet');
});

it('does not ask again for a recorded dose when its time is moved', async () => {
  await launchWithRoutine();
  await take();
  const { doses, schedules } = records();
  await open(`/schedules/${schedules[0].id}`);
  await pick('Time 1', '2027-01-04T20:00');
  await fill('Amount', '0.5');
  await press('Save');
  expectRows(/0.25 mg.*Taken 09:00/);
  expect(records().doses).toEqual(doses);
  await restart({ at: '2027-01-05T09:00' });
  expectRows(/20:00 · 0.5 mg.*Upcoming/);
});

it('deletes a treatment with everything, and undoes that', async () => {
  await launchWithRoutine();
  await take();
  await openTreatment();
  await press('Delete');
  await press('Delete everything');
  sees('No treatments yet');
  expect(records()).toMatchObject({ schedules: [], doses: [], supplies: [], adjustments: [] });
  await press('Undo');
  expectRows(/Taken 09:00/);
  expect(stock()).toBe(9);
});

it('keeps only the rate beside Save while the keyboard is up', async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  await launchWithRoutine();
  await open(`/schedules/${records().schedules[0].id}`);
  const scrolls = (text) =>
    within(screen.UNSAFE_getAllByType(ScrollView).at(-1)).queryByText(text) !== null;
  expect(scrolls(/Next dates/)).toBe(false);

  setKeyboard('shown');
  sees('7 doses a week');
  expect([scrolls(/7 doses a week/), scrolls(/Next dates/)]).toEqual([false, true]);
  setKeyboard('hidden');
  expect(scrolls(/Next dates/)).toBe(false);
});
