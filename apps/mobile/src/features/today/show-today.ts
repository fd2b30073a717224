import { dateOf, type LocalDate, type OccurrenceRef } from '@treatment-log/domain';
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
  request: (RecordRequest & { id: number }) | null;
}

export const todayView = createStore<TodayView>(() => ({ picked: null, request: null }));

export const pickDay = (date: LocalDate) =>
  todayView.setState({ picked: { on: dateOf(new Date()), date } });

let requests = 0;

export const askToRecord = (how: RecordRequest['how'], refs: RecordRequest['refs']) =>
  todayView.setState({ request: { how, refs, id: ++requests } });

/** Goes to Today from any screen or tab, on today's date, and opens the sheet asked for. */
export function showToday(request?: RecordRequest) {
  todayView.setState({ picked: null, request: null });
  if (request) askToRecord(request.how, request.refs);
  // Dismissing acts on the stack alone, so it does not leave another tab.
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}
