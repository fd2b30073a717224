import { useLocalSearchParams } from 'expo-router';

import { SymptomForm } from '@/features/symptoms/SymptomForm';

export default function NewSymptomRoute() {
  const { symptom } = useLocalSearchParams<{ symptom?: string }>();
  return <SymptomForm initialName={symptom} />;
}
