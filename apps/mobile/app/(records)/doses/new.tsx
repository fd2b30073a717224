import { dateSchema } from '@treatment-log/domain';
import { useLocalSearchParams } from 'expo-router';

import { OneOffForm } from '@/features/doses/OneOffForm';

export default function NewDoseRoute() {
  const { treatmentId, date } = useLocalSearchParams<{ treatmentId?: string; date?: string }>();
  return <OneOffForm treatmentId={treatmentId} date={dateSchema.safeParse(date).data} />;
}
