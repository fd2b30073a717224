import {
  deleteSchedule,
  endSchedule,
  isRunning,
  schedulesReplacedBy,
  type Schedule,
} from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/features/common/DeleteButton';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { showDate } from '@/i18n/format';

interface DeleteScheduleProps {
  schedule: Schedule;
  onDeleted: () => void;
}

export function DeleteSchedule({ schedule, onDeleted }: DeleteScheduleProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { id } = schedule;
  const stopsOn = schedulesReplacedBy(useRecords(), schedule, today)[0]?.endDate;
  const done = t('schedules.deleted');
  const runOn = { title: t('schedules.runOn'), command: deleteSchedule(id, { runOn: true }), done };
  const endInstead = { title: t('schedules.endInstead'), command: endSchedule(id) };
  return (
    <DeleteButton
      title={t('schedules.deleteTitle')}
      message={
        stopsOn
          ? t('schedules.deleteReplacing', { date: showDate(stopsOn) })
          : t('schedules.deleteMessage')
      }
      removal={{ command: deleteSchedule(id), done }}
      gentler={stopsOn ? runOn : isRunning(schedule, today) && endInstead}
      onDeleted={onDeleted}
    />
  );
}
