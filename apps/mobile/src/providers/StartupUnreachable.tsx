import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/PillButton';
import { Typography } from '@/components/Typography';
import { EraseSheet } from '@/features/settings/EraseSheet';
import { loadRecords } from '@/store/load-records';

import { StartupProblem } from './StartupProblem';

/** Most failed reads pass, so starting afresh is offered only once another try has failed too. */
export function StartupUnreachable() {
  const { t } = useTranslation();
  const [triedAgain, setTriedAgain] = useState(false);
  const [erasing, setErasing] = useState(false);
  const retry = () => loadRecords().then(() => setTriedAgain(true));
  return (
    <StartupProblem kind="unreachable" onRetry={retry}>
      {triedAgain && (
        <>
          <Typography role="alert" variant="caption" centered>
            {t('startup.unreachable.still')}
          </Typography>
          <PillButton
            title={t('settings.erase')}
            variant="outlined"
            tone="danger"
            onPress={() => setErasing(true)}
          />
        </>
      )}
      {erasing && <EraseSheet onClose={() => setErasing(false)} />}
    </StartupProblem>
  );
}
