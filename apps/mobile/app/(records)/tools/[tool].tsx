import { useLocalSearchParams } from 'expo-router';

import { ToolPage } from '@/features/tools/ToolPage';

export default function ToolRoute() {
  const { tool } = useLocalSearchParams<{ tool: string }>();
  return <ToolPage name={tool} />;
}
