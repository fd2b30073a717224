import { useLocalSearchParams } from 'expo-router';

import { MissingRecord } from '@/features/common/MissingRecord';
import { ScheduleForm } from '@/features/schedules/ScheduleForm';
import { useRecord } from '@/hooks/use-records';

export default function NewScheduleRoute() {
  const { treatmentId } = useLocalSearchParams<{ treatmentId?: string }>();
  const treatment = useRecord('treatments', treatmentId);
  return treatment ? <ScheduleForm key={treatmentId} treatment={treatment} /> : <MissingRecord />;
}
