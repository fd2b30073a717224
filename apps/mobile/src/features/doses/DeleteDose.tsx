import { deleteDose, type DoseEntry } from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/Typography';
import { DeleteButton } from '@/features/common/DeleteButton';

import { CountOverride } from './CountOverride';

interface DeleteDoseProps {
  dose: DoseEntry;
  onDeleted: () => void;
}

export function DeleteDose({ dose, onDeleted }: DeleteDoseProps) {
  const { t } = useTranslation();
  const [despiteCount, setDespiteCount] = useState(false);
  return (
    <DeleteButton
      title={t('doses.deleteTitle')}
      message={t('doses.deleteMessage')}
      removal={{ command: deleteDose(dose.id, { despiteCount }), done: t('doses.deleted') }}
      onDeleted={onDeleted}
    >
      {dose.draws.some(({ used }) => used > 0) && (
        <Typography tone="neutral">{t('doses.deleteReturns')}</Typography>
      )}
      <CountOverride
        saveDespiteCount={deleteDose(dose.id, { despiteCount: true })}
        value={despiteCount}
        onChange={setDespiteCount}
      />
    </DeleteButton>
  );
}
