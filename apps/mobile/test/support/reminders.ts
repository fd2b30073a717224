import { addTreatment, dateOf, saveSchedule, timeOf } from '@treatment-log/domain';
import { act } from 'expo-router/testing-library';

import { records, restart, screen, wait } from './app';
import { notifications } from './doubles';
import { given } from './routine';

/** When the first reminders of doses will come, such as "2027-01-04 08:00". */
export const doseReminders = () =>
  notifications
    .pending()
    .filter(({ text }) => /^\d+ doses? scheduled/.test(text))
    .map(({ date }) => `${dateOf(date)} ${timeOf(date)}`);

/** Everything still to come today, such as "08:30 Not recorded yet: 1 dose scheduled for 08:00". */
export const comingToday = () =>
  notifications
    .pending()
    .filter(({ date }) => dateOf(date) === dateOf(new Date()))
    .map(({ date, text }) => `${timeOf(date)} ${text}`);

/** More treatments on the same schedule as the first. */
export async function addAlongside(...names: string[]) {
  for (const name of names) {
    await given(addTreatment({ ...records().treatments[0], name }));
    const treatmentId = records().treatments.at(-1).id;
    await given(saveSchedule(null, { ...records().schedules[0], treatmentId }));
  }
}

/** Moves the clock on, and returns the texts of the reminders that come. */
export async function deliverAt(at: string) {
  jest.setSystemTime(new Date(at));
  const shown = notifications.deliverDue();
  await wait(1000);
  return shown.map(({ text }) => text);
}

/** Taps the latest reminder, or one of its buttons. Returns a way to send that response again. */
export async function answer(button?: string) {
  let sendAgain;
  act(() => void (sendAgain = notifications.tap(button)));
  await wait(100);
  return sendAgain;
}

/** The same with the app closed, so that the response is there before the records have loaded. */
export async function answerFromClosed(button: string | undefined, at: string) {
  screen.unmount();
  jest.setSystemTime(new Date(at));
  notifications.deliverDue();
  const sendAgain = notifications.tap(button);
  await restart();
  await wait(100);
  return sendAgain;
}
