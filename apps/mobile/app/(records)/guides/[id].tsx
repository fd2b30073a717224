import { useLocalSearchParams } from 'expo-router';

import { GuideReader } from '@/features/learn/GuideReader';

export default function GuideRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GuideReader id={id} />;
}
