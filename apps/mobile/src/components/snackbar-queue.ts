import { createStore } from 'zustand';

const SHOWN_FOR_MS = 5000;

export interface Snack {
  message: string;
  action?: { title: string; onPress: () => void };
}

export const snacks = createStore<{ shown: (Snack & { id: number })[] }>(() => ({ shown: [] }));

let lastId = 0;

export const hideSnack = (id: number) =>
  snacks.setState(({ shown }) => ({ shown: shown.filter((snack) => snack.id !== id) }));

/** A plain message gives way to the next. One with an action keeps its five seconds. */
export function showSnack(snack: Snack) {
  const id = ++lastId;
  snacks.setState(({ shown }) => ({
    shown: [...shown.filter(({ action }) => action), { ...snack, id }],
  }));
  setTimeout(() => hideSnack(id), SHOWN_FOR_MS);
}
