import { useLocalSearchParams } from 'expo-router';

import { MissingRecord } from '@/features/common/MissingRecord';
import { SupplyForm } from '@/features/supplies/SupplyForm';
import { useRecord } from '@/hooks/use-records';

export default function EditSupplyRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const supply = useRecord('supplies', id);
  const treatment = useRecord('treatments', supply?.treatmentId ?? undefined);
  return supply ? <SupplyForm key={id} supply={supply} treatment={treatment} /> : <MissingRecord />;
}
