import { useLocalSearchParams } from 'expo-router';

import { MissingRecord } from '@/features/common/MissingRecord';
import { DoseForm } from '@/features/doses/DoseForm';
import { useRecord } from '@/hooks/use-records';

export default function EditDoseRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dose = useRecord('doses', id);
  return dose ? <DoseForm key={id} dose={dose} /> : <MissingRecord />;
}
