import { useLocalSearchParams } from 'expo-router';

import { MissingRecord } from '@/features/common/MissingRecord';
import { EditDoseForm } from '@/features/doses/EditDoseForm';
import { useRecord } from '@/hooks/use-records';

export default function EditDoseRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dose = useRecord('doses', id);
  return dose ? <EditDoseForm key={id} dose={dose} /> : <MissingRecord />;
}
