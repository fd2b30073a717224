import type { LocalDate, OccurrenceRef } from '@treatment-log/domain';
import { router } from 'expo-router';
import { createStore } from 'zustand';

export interface RecordRequest {
  how: 'take' | 'skip';
  refs: readonly OccurrenceRef[];
}

interface TodayView {
  /** The day picked, and when: one picked yesterday is forgotten, so each day opens on itself. */
  picked: { on: LocalDate; date: LocalDate } | null;
  /** What the open sheet is for. */
  request: RecordRequest | null;
}

export const todayView = createStore<TodayView>(() => ({ picked: null, request: null }));

/** Goes to Today from any screen or tab, on today's date, and opens the sheet asked for. */
export function showToday(request?: RecordRequest) {
  todayView.setState({ picked: null, request: request ?? null });
  // Dismissing acts on the stack alone, so it does not leave another tab.
  if (router.canDismiss()) router.dismissTo('/');
  router.navigate('/');
}
