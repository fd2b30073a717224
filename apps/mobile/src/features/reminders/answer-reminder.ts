import {
  asScheduled,
  keyOf,
  needsSheet,
  occurrencesOfReminder,
  readReminder,
  recordMany,
  snoozeDoses,
  timeOf,
  type Occurrence,
} from '@treatment-log/domain';

import { showSnack } from '@/components/snackbar-queue';
import type { ReminderAnswer } from '@/device/reminders';
import { announceRecorded } from '@/features/doses/announce';
import { showToday } from '@/features/today/show-today';
import { t } from '@/i18n';
import { showTime } from '@/i18n/format';
import { describeProblem } from '@/i18n/problems';
import { dispatch, recordsStore } from '@/store/records-store';
import { noteArrival } from '@/store/reminders-store';

async function take(doses: Occurrence[]) {
  showToday();
  const saved = await dispatch(recordMany(doses.map((dose) => asScheduled(dose, 'taken'))));
  if (saved.ok) announceRecorded(saved);
  else showSnack({ message: describeProblem(saved.problem) });
  return saved.ok;
}

/** It leaves the user on the screen that they were on. */
async function snooze(doses: Occurrence[]) {
  const saved = await dispatch(snoozeDoses(doses));
  const { snoozes } = recordsStore.getState().records.settings;
  const until = snoozes.findLast((one) => doses.some(({ key }) => key === keyOf(one)))?.until;
  if (!saved.ok) showSnack({ message: describeProblem(saved.problem) });
  else if (until) showSnack({ message: t('reminders.snoozed', { time: showTime(timeOf(until)) }) });
  return saved.ok;
}

/** Acts on a reminder's button. False if that could not be saved. */
export async function answerReminder({ payload, shownAt, button }: ReminderAnswer) {
  const reminder = readReminder(payload);
  if (reminder) noteArrival({ reminder, shownAt });
  if (!reminder || !button) {
    showToday();
    return true;
  }

  const { records } = recordsStore.getState();
  const all = occurrencesOfReminder(records, reminder);
  const unrecorded = all.filter(({ dose }) => !dose);
  if (unrecorded.length === 0) {
    showToday();
    showSnack({
      message: describeProblem({ code: all.length > 0 ? 'alreadyLogged' : 'notScheduled' }),
    });
    return true;
  }

  if (button === 'snooze') return snooze(unrecorded);
  if (button === 'take' && !needsSheet(records, { reminder, shownAt }, unrecorded, new Date())) {
    return take(unrecorded);
  }
  showToday({ how: button, refs: unrecorded });
  return true;
}
