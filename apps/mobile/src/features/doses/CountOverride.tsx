import { suppliesHeldByCount, type Command } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { TickBox } from '@/components/fields/TickBox';
import { useRecords } from '@/hooks/use-records';

import { namesOf } from './dose-words';

interface CountOverrideProps {
  /** The save as it would run with the box ticked. */
  saveDespiteCount: Command | undefined;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Shown only where a count stops a dose from moving stock. */
export function CountOverride({ saveDespiteCount: save, ...box }: CountOverrideProps) {
  const { t } = useTranslation();
  const records = useRecords();
  const held = save ? suppliesHeldByCount(records, save, new Date()) : [];
  if (held.length === 0) return null;
  return (
    <TickBox
      {...box}
      label={t('doses.despiteCount')}
      hint={t('doses.despiteCountHint', { names: namesOf(held) })}
    />
  );
}
