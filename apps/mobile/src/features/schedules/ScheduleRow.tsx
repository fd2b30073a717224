import {
  earlierOf,
  fromDate,
  hasEnded,
  isRunning,
  nextDateOf,
  type Schedule,
} from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/use-now';
import { dotted, showDate } from '@/i18n/format';

import { showAmounts, showRegimen, showSpan, showSteps } from './schedule-words';

interface ScheduleRowProps {
  schedule: Schedule;
}

/** The present step, and those to come. */
export function ScheduleRow({ schedule }: ScheduleRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const ended = hasEnded(schedule, today);
  const plan = fromDate(schedule, earlierOf(today, schedule.endDate ?? today));
  const next =
    schedule.pattern === 'cycle' && isRunning(schedule, today) && nextDateOf(schedule, today);
  return (
    <ListRow
      icon="calendar-outline"
      tone={ended ? 'neutral' : 'accent'}
      title={showAmounts(plan, plan)}
      captions={[
        showRegimen(plan),
        next && next > today && t('schedules.startsAgain', { date: showDate(next) }),
        ...showSteps(plan),
        dotted(
          showSpan(schedule, today),
          !ended && !schedule.reminders && t('schedules.remindersOff'),
        ),
      ]}
      onPress={() => router.navigate(`/schedules/${schedule.id}`)}
    />
  );
}
