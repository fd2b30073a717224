import { useTranslation } from 'react-i18next';

import type { FormStatus } from '@/hooks/use-checked-form';

import { ErrorLine } from '../ErrorLine';
import { PillButton } from '../PillButton';

export interface SaveBarProps {
  status: FormStatus;
  /** The button's words, if not "Save". */
  saveTitle?: string;
  onSave: () => void;
}

export function SaveBar({ status: { blocked, failure, busy }, saveTitle, onSave }: SaveBarProps) {
  const { t } = useTranslation();
  const problem = blocked ? t('common.checkFields') : failure;
  return (
    <>
      {problem && <ErrorLine message={problem} />}
      <PillButton title={saveTitle ?? t('common.save')} busy={busy} onPress={onSave} />
    </>
  );
}
