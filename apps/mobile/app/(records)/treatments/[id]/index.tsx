import { useLocalSearchParams } from 'expo-router';

import { MissingRecord } from '@/features/common/MissingRecord';
import { TreatmentDetail } from '@/features/treatments/TreatmentDetail';
import { useRecord } from '@/hooks/use-records';

export default function TreatmentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const treatment = useRecord('treatments', id);
  return treatment ? <TreatmentDetail treatment={treatment} /> : <MissingRecord />;
}
