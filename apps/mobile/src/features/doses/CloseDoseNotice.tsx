import type { DoseEntry } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useToday } from '@/hooks/use-now';

import { showCloseDose } from './dose-words';

interface CloseDoseNoticeProps {
  dose: DoseEntry;
  /** The user says that a one-off was the dose being recorded. */
  onSame?: () => void;
}

export function CloseDoseNotice({ dose, onSame }: CloseDoseNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      message={showCloseDose(dose, useToday())}
      action={
        dose.oneOff && onSame ? { title: t('doses.thatWasThis'), onPress: onSame } : undefined
      }
    />
  );
}
