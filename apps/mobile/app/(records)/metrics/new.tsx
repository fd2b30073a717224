import { MetricForm } from '@/features/metrics/MetricForm';

export default function NewMetricRoute() {
  return <MetricForm />;
}
