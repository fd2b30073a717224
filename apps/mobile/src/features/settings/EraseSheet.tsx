import type { Accepted } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/Typography';
import { ErrorLine } from '@/components/ErrorLine';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import { TextBox } from '@/components/fields/TextBox';
import { offerUndo } from '@/features/common/feedback';
import { useSaving } from '@/hooks/use-saving';
import { eraseRecords } from '@/store/erase-records';

const WORD_TO_TYPE = 'DELETE';

interface EraseSheetProps {
  onClose: () => void;
}

export function EraseSheet({ onClose }: EraseSheetProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { busy, failure, attempt } = useSaving();
  function finish(erased: Accepted) {
    onClose();
    offerUndo(t('settings.erased'), erased);
    router.dismissTo('/');
  }
  const footer = (
    <>
      {failure && <ErrorLine message={failure} />}
      <PillButton
        title={t('settings.erase')}
        tone="danger"
        busy={busy}
        disabled={typed.trim() !== WORD_TO_TYPE}
        onPress={() => attempt(eraseRecords, finish)}
      />
    </>
  );
  return (
    <Sheet title={t('settings.erase')} footer={footer} onClose={onClose}>
      <Typography tone="neutral">{t('settings.eraseMessage')}</Typography>
      <TextBox
        label={t('settings.eraseLabel', { word: WORD_TO_TYPE })}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
      />
    </Sheet>
  );
}
