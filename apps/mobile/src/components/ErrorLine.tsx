import { useAnnouncement } from '@/hooks/use-announcement';

import { Copy } from './Copy';

interface ErrorLineProps {
  message: string;
}

export function ErrorLine({ message }: ErrorLineProps) {
  useAnnouncement(message);
  return (
    <Copy role="alert" variant="caption" tone="danger">
      {message}
    </Copy>
  );
}
