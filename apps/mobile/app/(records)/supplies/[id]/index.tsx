import { useLocalSearchParams } from 'expo-router';

import { MissingRecord } from '@/features/common/MissingRecord';
import { SupplyDetail } from '@/features/supplies/SupplyDetail';
import { useRecord } from '@/hooks/use-records';

export default function SupplyRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const supply = useRecord('supplies', id);
  return supply ? <SupplyDetail supply={supply} /> : <MissingRecord />;
}
