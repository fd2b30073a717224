import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';

import { spoken } from '@/i18n/format';

const SHOWN_FOR_MS = 5000;

export interface SnackAction {
  title: string;
  onPress: () => void;
}

export interface Snack {
  message: string;
  action?: SnackAction;
  /** A second thing to do, on a line of its own. */
  offer?: SnackAction;
  /** The ids of what it is about. */
  about?: string[];
}

export const snacks = createStore<{ shown: (Snack & { id: number })[] }>(() => ({ shown: [] }));

let lastId = 0;

export const hideSnack = (id: number) =>
  snacks.setState(({ shown }) => ({ shown: shown.filter((snack) => snack.id !== id) }));

export const hideSnacksAbout = (id: string) =>
  snacks.setState(({ shown }) => ({ shown: shown.filter(({ about }) => !about?.includes(id)) }));

/** A plain message gives way to the next. One with an action keeps its five seconds. */
export function showSnack(snack: Snack) {
  const id = ++lastId;
  snacks.setState(({ shown }) => ({
    shown: [...shown.filter(({ action }) => action), { ...snack, id }],
  }));
  AccessibilityInfo.announceForAccessibility(spoken(snack.message, snack.action?.title));
  setTimeout(() => hideSnack(id), SHOWN_FOR_MS);
}
