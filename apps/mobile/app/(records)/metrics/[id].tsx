import { useLocalSearchParams } from 'expo-router';

import { EditMetric } from '@/features/metrics/EditMetric';

export default function EditMetricRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditMetric id={id} />;
}
