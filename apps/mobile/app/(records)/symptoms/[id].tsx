import { useLocalSearchParams } from 'expo-router';

import { EditSymptom } from '@/features/symptoms/EditSymptom';

export default function EditSymptomRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditSymptom id={id} />;
}
