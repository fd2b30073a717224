import { useEffect, useEffectEvent, useState, type PropsWithChildren } from 'react';

import { Sheet } from '../Sheet';
import { DiscardSheet } from './DiscardSheet';
import { SaveBar, type SaveBarProps } from './SaveBar';

interface FormSheetProps extends PropsWithChildren<SaveBarProps> {
  title: string;
  onClose: () => void;
}

/** A form in a sheet. It asks before dropping changes, and closes when it has finished. */
export function FormSheet({ title, status, onSave, onClose, children }: FormSheetProps) {
  const [asking, setAsking] = useState(false);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (status.finished) close();
  }, [status.finished]);

  function requestClose() {
    // Closed during a save, the sheet could not show a failure.
    if (status.busy) return;
    if (status.dirty) setAsking(true);
    else onClose();
  }
  return (
    <Sheet
      title={title}
      footer={<SaveBar status={status} onSave={onSave} />}
      onClose={requestClose}
    >
      {children}
      {asking && <DiscardSheet onStay={() => setAsking(false)} onDiscard={onClose} />}
    </Sheet>
  );
}
