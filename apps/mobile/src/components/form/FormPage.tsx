import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useLeaveGuard } from '@/hooks/use-leave-guard';

import { goBack } from '../go-back';
import { Notice } from '../Notice';
import { StackPage } from '../StackPage';
import { DiscardSheet } from './DiscardSheet';
import { SaveBar, type SaveBarProps } from './SaveBar';

const ROOMY_HEIGHT = 700;

interface FormPageProps extends PropsWithChildren<SaveBarProps> {
  title: string;
  /** What saving would lead to. It sits by Save, where it cannot be missed, if there is room. */
  preview?: ReactNode;
  /** What saving would take away. It always sits by Save. */
  warning?: string | false;
  /** Where to go when the form has finished, if not back. */
  onFinished?: () => void;
}

/** A form on its own screen. It asks before dropping changes, and closes when it has finished. */
export function FormPage({
  title,
  status,
  preview,
  warning,
  saveTitle,
  onSave,
  onFinished = goBack,
  children,
}: FormPageProps) {
  const { height, fontScale } = useWindowDimensions();
  const roomy = height / fontScale >= ROOMY_HEIGHT;
  const { dirty, finished } = status;
  const guard = useLeaveGuard(dirty && !finished);
  const close = useEffectEvent(onFinished);
  useEffect(() => {
    if (finished) close();
  }, [finished]);

  return (
    <StackPage
      title={title}
      footer={
        <>
          {roomy && preview}
          {warning && <Notice tone="warning" icon="alert-circle-outline" message={warning} />}
          <SaveBar status={status} saveTitle={saveTitle} onSave={onSave} />
        </>
      }
    >
      {children}
      {!roomy && preview}
      {guard.asking && <DiscardSheet onStay={guard.stay} onDiscard={guard.leave} />}
    </StackPage>
  );
}
