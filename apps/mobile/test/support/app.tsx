import { EMPTY_RECORDS } from '@treatment-log/domain';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { Modal, Platform } from 'react-native';

import { snacks } from '@/components/snackbar-queue';
import { todayView } from '@/features/today/show-today';
import { recordsStore } from '@/store/records-store';
import { remindersStore } from '@/store/reminders-store';

import { pickers, resetPhone } from './doubles';

export { screen };

export const records = () => recordsStore.getState().records;

/** Lets time pass, and whatever is under way finish. */
export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the app on whatever the phone holds. `at` is a local time. */
export async function restart({ at = undefined, url = '/' } = {}) {
  const now = at ? new Date(at) : new Date();
  if (!screen.isDetached) screen.unmount();
  for (const store of [remindersStore, snacks, todayView]) store.setState(store.getInitialState());
  recordsStore.setState({ phase: 'loading', records: EMPTY_RECORDS, damaged: [] });
  jest.useFakeTimers({ now });
  renderRouter('./app', { initialUrl: url });
  jest.setSystemTime(now);
  await wait();
}

/** A fresh install, taken past Welcome unless told otherwise. */
export async function launch({
  at = '2027-01-04T09:00',
  url = '/',
  accept = true,
  prepare = () => {},
} = {}) {
  resetPhone();
  prepare();
  await restart({ at, url });
  if (!accept) return;
  await press('I am 18 or older', 'checkbox');
  await press('Continue');
}

const startingWith = (text) => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

/** An open sheet covers everything else. */
function inReach() {
  const sheet = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
  return sheet ? within(sheet) : screen;
}

/** The topmost control whose name starts with these words, or matches this pattern. */
export const control = (name, role = 'button') =>
  inReach()
    .getAllByRole(role, { name: name instanceof RegExp ? name : startingWith(name) })
    .at(-1);

export async function press(name, role = 'button') {
  fireEvent.press(control(name, role));
  await wait();
}

export const choose = (name) => press(name, 'radio');

export const field = (label) =>
  screen.getAllByLabelText(startingWith(label)).find((node) => node.type === 'TextInput');

export async function fill(label, text) {
  fireEvent.changeText(field(label), text);
  await wait();
}

/** Answers the system's date or time picker with a local date and time. */
export async function pick(label, at) {
  if (Platform.OS === 'android') {
    await press(`${label},`);
    pickers.dialog.choose(at);
  } else {
    // An empty field shows its picker once it is tapped.
    if (!inReach().queryByLabelText(label)) await press(`${label},`);
    const picker = inReach().getByLabelText(label);
    fireEvent(picker, 'change', { nativeEvent: pickers.resultOf(picker.props, at) });
  }
  await wait();
}
