import { press, screen } from '../support/app';
import {
  backToToday,
  given,
  launchWithRoutine,
  moveClockTo,
  open,
  takeCommand,
} from '../support/routine';

const rendered = (text: string) => screen.queryByText(text, { includeHiddenElements: true });

it('leaves a hidden Progress alone as the clock moves, and catches up when it is shown', async () => {
  await launchWithRoutine({ at: '2027-01-04T07:00' });
  await press('Progress', 'tab');
  await press('Tools', 'tab');
  await moveClockTo('2027-01-04T12:01');
  expect(rendered('Nothing to count in this range')).not.toBeNull();

  await press('Progress', 'tab');
  expect(screen.getByText('0 taken · 0 skipped · 1 missed')).toBeOnTheScreen();
});

it('leaves a covered Today alone during a save, and catches up when it is uncovered', async () => {
  await launchWithRoutine();
  await open('/settings');
  await given(takeCommand());
  expect(rendered('0 of 1 recorded')).not.toBeNull();

  await backToToday();
  expect(screen.getByText('1 of 1 recorded')).toBeOnTheScreen();
});
