import { useLocalSearchParams } from 'expo-router';

import { MissingRecord } from '@/features/common/MissingRecord';
import { FillInPage } from '@/features/gaps/FillInPage';
import { useRecord } from '@/hooks/use-records';

export default function FillInRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const treatment = useRecord('treatments', id);
  return treatment ? <FillInPage treatment={treatment} /> : <MissingRecord />;
}
