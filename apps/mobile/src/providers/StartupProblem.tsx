import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/components/BlankState';
import { Page } from '@/components/Page';
import { PillButton } from '@/components/PillButton';

interface StartupProblemProps extends PropsWithChildren {
  kind: 'newerVersion' | 'heldElsewhere' | 'unreachable' | 'crashed';
  onRetry: () => void;
}

/** Its children are the other ways out. */
export function StartupProblem({ kind, onRetry, children }: StartupProblemProps) {
  const { t } = useTranslation();
  return (
    <Page>
      <BlankState
        icon="alert-circle-outline"
        title={t(`startup.${kind}.title`)}
        message={t(`startup.${kind}.message`)}
      >
        <PillButton title={t('common.retry')} onPress={onRetry} />
      </BlankState>
      {children}
    </Page>
  );
}
