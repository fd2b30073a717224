import { MissingRecord } from '@/features/common/MissingRecord';

import { TOOLS } from './tool-list';

interface ToolPageProps {
  name: string;
}

export function ToolPage({ name }: ToolPageProps) {
  const tool = TOOLS.find((known) => known.name === name);
  return tool ? <tool.Screen /> : <MissingRecord />;
}
