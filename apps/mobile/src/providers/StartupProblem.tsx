import { useTranslation } from 'react-i18next';

import { BlankState } from '@/components/BlankState';
import { Page } from '@/components/Page';
import { PillButton } from '@/components/PillButton';

interface StartupProblemProps {
  kind: 'newerVersion' | 'heldElsewhere' | 'unreachable' | 'crashed';
  onRetry: () => void;
}

export function StartupProblem({ kind, onRetry }: StartupProblemProps) {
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
    </Page>
  );
}
