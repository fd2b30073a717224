import { useLocalSearchParams } from 'expo-router';

import { MissingRecord } from '@/features/common/MissingRecord';
import { ScheduleForm } from '@/features/schedules/ScheduleForm';
import { useRecord } from '@/hooks/use-records';

export default function EditScheduleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const schedule = useRecord('schedules', id);
  const treatment = useRecord('treatments', schedule?.treatmentId);
  return treatment ? (
    <ScheduleForm key={id} treatment={treatment} schedule={schedule} />
  ) : (
    <MissingRecord />
  );
}
