import { useEffect, useEffectEvent, useState, type PropsWithChildren } from 'react';

import { Sheet } from '../Sheet';
import { useDiscardQuestion } from './DiscardSheet';
import { SaveBar, type SaveBarProps } from './SaveBar';

interface FormSheetProps extends PropsWithChildren<SaveBarProps> {
  title: string;
  onClose: () => void;
}

/** A form in a sheet. It asks before dropping changes, and closes when it has finished. */
export function FormSheet({ title, onClose, children, ...bar }: FormSheetProps) {
  const { status } = bar;
  const [asking, setAsking] = useState(false);
  const question = useDiscardQuestion({ onStay: () => setAsking(false), onDiscard: onClose });
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (status.finished) close();
  }, [status.finished]);

  if (status.finished) return null;
  if (asking) return <Sheet {...question} />;
  return (
    <Sheet
      title={title}
      footer={<SaveBar {...bar} />}
      onClose={status.dirty ? () => setAsking(true) : onClose}
    >
      {children}
    </Sheet>
  );
}
