import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';

import { useLeaveGuard } from '@/hooks/use-leave-guard';

import { goBack } from '../go-back';
import { StackPage } from '../StackPage';
import { DiscardSheet } from './DiscardSheet';
import { SaveBar, type SaveBarProps } from './SaveBar';

interface FormPageProps extends PropsWithChildren<SaveBarProps> {
  title: string;
  /** Where to go when the form has finished, if not back. */
  onFinished?: () => void;
}

/** A form on its own screen. It asks before dropping changes, and closes when it has finished. */
export function FormPage({ title, status, onSave, onFinished = goBack, children }: FormPageProps) {
  const { dirty, finished } = status;
  const guard = useLeaveGuard(dirty && !finished);
  const close = useEffectEvent(onFinished);
  useEffect(() => {
    if (finished) close();
  }, [finished]);

  return (
    <StackPage title={title} footer={<SaveBar status={status} onSave={onSave} />}>
      {children}
      {guard.asking && <DiscardSheet onStay={guard.stay} onDiscard={guard.leave} />}
    </StackPage>
  );
}
