import { findById, type Records, type Reminder } from '@treatment-log/domain';

import { t } from '@/i18n';
import { showTime } from '@/i18n/format';

function namesIn({ schedules, treatments }: Records, { doses }: Reminder) {
  const names = doses.flatMap(
    ({ scheduleId }) =>
      findById(treatments, findById(schedules, scheduleId)?.treatmentId)?.name ?? [],
  );
  return [...new Set(names)].join(', ');
}

/** Words a plan's reminders. Lock screens are public, so a medicine is named only on request. */
export function reminderWriter(records: Records) {
  // A plan repeats a few texts hundreds of times.
  const written = new Map<string, string>();
  return (reminder: Reminder) => {
    const { kind, doses } = reminder;
    const names = records.settings.namesInReminders ? namesIn(records, reminder) : '';
    const key = `${kind} ${doses.length} ${doses[0].time} ${names}`;
    let text = written.get(key);
    if (text === undefined) {
      const due = t('reminders.doses', { count: doses.length, time: showTime(doses[0].time) });
      const what = names ? t('reminders.named', { doses: due, names }) : due;
      written.set(key, (text = t(`reminders.texts.${kind}`, { doses: what })));
    }
    return text;
  };
}
