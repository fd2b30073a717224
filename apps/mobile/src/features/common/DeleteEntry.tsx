import { deleteEntry } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from './DeleteButton';

interface DeleteEntryProps {
  journal: 'symptoms' | 'metrics';
  id: string;
  onDeleted: () => void;
}

export function DeleteEntry({ journal, id, onDeleted }: DeleteEntryProps) {
  const { t } = useTranslation();
  return (
    <DeleteButton
      title={t('log.deleteTitle')}
      message={t('log.deleteMessage')}
      removal={{ command: deleteEntry(journal, id), done: t('log.deleted') }}
      onDeleted={onDeleted}
    />
  );
}
