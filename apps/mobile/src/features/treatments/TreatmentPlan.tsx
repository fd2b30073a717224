import { compareText, hasEnded, wantsSchedule, type TreatmentHistory } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { Typography } from '@/components/Typography';
import { ScheduleRow } from '@/features/schedules/ScheduleRow';
import { useToday } from '@/hooks/use-now';

interface TreatmentPlanProps {
  history: TreatmentHistory;
}

/** The schedules that run or are still to come, in the order in which they start. */
export function TreatmentPlan({ history }: TreatmentPlanProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { treatment, schedules } = history;
  const current = schedules
    .filter((schedule) => !hasEnded(schedule, today))
    .sort((a, b) => compareText(a.startDate, b.startDate));
  if (treatment.asNeeded && current.length === 0) return null;
  return (
    <Panel heading={t('schedules.heading')}>
      {current.length === 0 ? (
        <Typography tone="neutral">{t('schedules.emptyHint')}</Typography>
      ) : (
        <View>
          {current.map((schedule) => (
            <ScheduleRow key={schedule.id} schedule={schedule} />
          ))}
        </View>
      )}
      <PillButton
        variant={wantsSchedule(history) ? 'filled' : 'outlined'}
        title={t('schedules.add')}
        onPress={() => router.navigate(`/schedules/new?treatmentId=${treatment.id}`)}
      />
    </Panel>
  );
}
