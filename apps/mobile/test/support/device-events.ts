// What the phone does to the app from outside.
import { runInThisContext } from 'node:vm';

import { act } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, Modal } from 'react-native';

import { screen, wait } from './app';

// Tests see a copy of `process`, and only the real one moves the clock's zone.
const { env } = runInThisContext('process');
const homeZone = env.TZ;

export const setPhoneZone = (zone: string) => void (env.TZ = zone);

afterEach(() => {
  if (homeZone === undefined) delete env.TZ;
  else env.TZ = homeZone;
});

const listeners = new Set<(state: string) => void>();
jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
});

export function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  act(() => [...listeners].forEach((listener) => listener(state)));
}

export async function returnToApp() {
  setAppState('active');
  await wait();
}

/** Android's back button. An open modal takes it before any listener. */
export async function pressSystemBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
  act(() => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
  await wait();
}

export function setKeyboard(state: 'shown' | 'hidden') {
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 300 };
  const event = state === 'shown' ? 'keyboardDidShow' : 'keyboardDidHide';
  act(() => DeviceEventEmitter.emit(event, { endCoordinates }));
}
