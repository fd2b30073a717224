import { MissingRecord } from '@/features/common/MissingRecord';
import { useRecord } from '@/hooks/use-records';

import { MetricForm } from './MetricForm';

interface EditMetricProps {
  id: string;
}

export function EditMetric({ id }: EditMetricProps) {
  const entry = useRecord('metrics', id);
  return entry ? <MetricForm key={id} entry={entry} /> : <MissingRecord />;
}
