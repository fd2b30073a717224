import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

import { useKeyboardShown } from '@/hooks/use-keyboard';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { asLines } from '@/i18n/format';

import { goBack } from '../go-back';
import { Notice } from '../Notice';
import { StackPage } from '../StackPage';
import { DiscardSheet } from './DiscardSheet';
import { SaveBar, type SaveBarProps } from './SaveBar';

const ROOMY_HEIGHT = 700;

const Preview = ({ lines }: { lines: string[] }) =>
  lines.length > 0 && <Notice icon="calendar-outline" message={asLines(...lines)} />;

interface FormPageProps extends PropsWithChildren<SaveBarProps> {
  title: string;
  /** What saving would lead to. Its first line sits by Save, and the rest too if there is room. */
  preview?: string[];
  /** What saving would take away. It always sits by Save. */
  warning?: string | false;
  /** Where to go when the form has finished, if not back. */
  onFinished?: () => void;
}

/** A form on its own screen. It asks before dropping changes, and closes when it has finished. */
export function FormPage({
  title,
  status,
  preview = [],
  warning,
  saveTitle,
  onSave,
  onFinished = goBack,
  children,
}: FormPageProps) {
  const { height, fontScale } = useWindowDimensions();
  const roomy = !useKeyboardShown() && height / fontScale >= ROOMY_HEIGHT;
  const pinned = roomy ? preview.length : 1;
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
          <Preview lines={preview.slice(0, pinned)} />
          {warning && <Notice tone="warning" icon="alert-circle-outline" message={warning} />}
          <SaveBar status={status} saveTitle={saveTitle} onSave={onSave} />
        </>
      }
    >
      {children}
      <Preview lines={preview.slice(pinned)} />
      {guard.asking && <DiscardSheet onStay={guard.stay} onDiscard={guard.leave} />}
    </StackPage>
  );
}
