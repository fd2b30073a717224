import { useTranslation } from 'react-i18next';

import type { FormStatus } from '@/hooks/use-checked-form';

import { ErrorLine } from '../ErrorLine';
import { PillButton } from '../PillButton';

export interface SaveBarProps {
  status: FormStatus;
  /** The button's words, if not "Save". */
  saveTitle?: string;
  nothingToSave?: boolean;
  onSave: () => void;
}

export function SaveBar({
  status: { blocked, failure, busy },
  saveTitle,
  nothingToSave,
  onSave,
}: SaveBarProps) {
  const { t } = useTranslation();
  const problem = blocked ? t('common.checkFields') : failure;
  return (
    <>
      {problem && <ErrorLine message={problem} />}
      <PillButton
        title={saveTitle ?? t('common.save')}
        busy={busy}
        disabled={nothingToSave}
        onPress={onSave}
      />
    </>
  );
}
