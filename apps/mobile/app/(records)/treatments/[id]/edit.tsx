import { useLocalSearchParams } from 'expo-router';

import { MissingRecord } from '@/features/common/MissingRecord';
import { TreatmentForm } from '@/features/treatments/TreatmentForm';
import { useRecord } from '@/hooks/use-records';

export default function EditTreatmentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const treatment = useRecord('treatments', id);
  return treatment ? <TreatmentForm key={id} treatment={treatment} /> : <MissingRecord />;
}
