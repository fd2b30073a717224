import { useAnnouncement } from '@/hooks/use-announcement';

import { Typography } from './Typography';

interface ErrorLineProps {
  message: string;
}

export function ErrorLine({ message }: ErrorLineProps) {
  useAnnouncement(message);
  return (
    <Typography role="alert" variant="caption" tone="danger">
      {message}
    </Typography>
  );
}
