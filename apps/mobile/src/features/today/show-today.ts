import { dateOf, MINUTE_MS, type LocalDate, type OccurrenceRef } from '@treatment-log/domain';
import { router } from 'expo-router';
import { createStore } from 'zustand';

import { afterOpenSheet } from '@/components/open-sheet';

/** Whoever comes back later expects today's doses, and would record another day's for them. */
const PICK_LASTS_MS = 30 * MINUTE_MS;

export interface RecordRequest {
  how: 'take' | 'skip';
  refs: readonly OccurrenceRef[];
}

interface TodayView {
  /** A day other than today, and until when it stays picked. */
  picked: { date: LocalDate; until: number } | null;
  /** What the open sheet is for. */
  request: (RecordRequest & { id: number }) | null;
}

export const todayView = createStore<TodayView>(() => ({ picked: null, request: null }));

export const pickedAt = (now: Date, { picked }: TodayView) =>
  picked && now.getTime() < picked.until ? picked.date : null;

export function pickDay(date: LocalDate) {
  const now = new Date();
  const until = now.getTime() + PICK_LASTS_MS;
  todayView.setState({ picked: date === dateOf(now) ? null : { date, until } });
}

let requests = 0;

/** Recording on a picked day keeps it picked. */
export function askToRecord(how: RecordRequest['how'], refs: RecordRequest['refs']) {
  const date = pickedAt(new Date(), todayView.getState());
  if (date) pickDay(date);
  todayView.setState({ request: { how, refs, id: ++requests } });
}

/** Goes to Today from anywhere, on today's date, and opens the sheet asked for. Edits ask first. */
export const showToday = (request?: RecordRequest) =>
  afterOpenSheet(() => {
    todayView.setState({ picked: null, request: null });
    if (request) askToRecord(request.how, request.refs);
    // Dismissing acts on the stack alone, so it does not leave another tab.
    if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
  });
