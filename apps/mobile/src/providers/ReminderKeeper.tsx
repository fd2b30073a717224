import { dateOf } from '@treatment-log/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { reminderService } from '@/device/reminders';
import { isZoneStale, reloadIfZoneIsStale } from '@/device/zone';
import { answerReminder } from '@/features/reminders/answer-reminder';
import { ExactAlarmsSheet } from '@/features/reminders/ExactAlarmsSheet';
import { useNow } from '@/hooks/use-now';
import { mendClock } from '@/store/mend-clock';
import { inTurn } from '@/store/records-store';
import { syncReminders } from '@/store/reminders-store';
import { syncAfterChanges } from '@/store/sync-after-changes';

/** The answer that brought the app back can arrive just after it, and a reload would lose it. */
const ANSWER_WAIT_MS = 1000;

function onReturn() {
  if (!isZoneStale()) return void syncReminders();
  // In turn, so that any save has landed.
  setTimeout(() => void inTurn(reloadIfZoneIsStale).finally(syncReminders), ANSWER_WAIT_MS);
}

/**
 * Answers reminders, and brings them into step at launch, on each new day or zone, on return and
 * after each change. It is mounted once the records have loaded.
 */
export function ReminderKeeper() {
  const now = useNow();
  const localDay = `${dateOf(now)} ${now.getTimezoneOffset()}`;
  useEffect(() => void mendClock(), [localDay]);
  useEffect(() => void syncReminders(), [localDay]);
  useEffect(() => syncAfterChanges(), []);
  useEffect(() => reminderService.onAnswer(answerReminder), []);
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') onReturn();
    });
    return () => foreground.remove();
  }, []);
  return <ExactAlarmsSheet />;
}
