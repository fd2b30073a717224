import { METRIC_TYPES } from '@treatment-log/domain';
import { useLocalSearchParams } from 'expo-router';

import { MetricForm } from '@/features/metrics/MetricForm';

export default function NewMetricRoute() {
  const { metric } = useLocalSearchParams<{ metric?: string }>();
  return <MetricForm initialType={METRIC_TYPES.find((type) => type === metric)} />;
}
