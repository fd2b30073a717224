import { useLocalSearchParams } from 'expo-router';

import { MissingRecord } from '@/features/common/MissingRecord';
import { SupplyForm } from '@/features/supplies/SupplyForm';
import { useRecord } from '@/hooks/use-records';

export default function NewSupplyRoute() {
  const { treatmentId, spares } = useLocalSearchParams<{ treatmentId?: string; spares?: string }>();
  const treatment = useRecord('treatments', treatmentId);
  return treatment || !treatmentId ? (
    <SupplyForm key={treatmentId} treatment={treatment} forSpares={!!spares} />
  ) : (
    <MissingRecord />
  );
}
