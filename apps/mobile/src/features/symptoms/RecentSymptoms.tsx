import { foldName, matchesSearch, symptomNames } from '@treatment-log/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Pills } from '@/components/fields/Pills';
import { choicesOf } from '@/components/fields/Segments';
import { useRecords } from '@/hooks/use-records';

const MOST_SHOWN = 6;

interface RecentSymptomsProps {
  typed: string;
  onPick: (name: string) => void;
}

/** Earlier names, narrowed by a partly typed one. */
export function RecentSymptoms({ typed, onPick }: RecentSymptomsProps) {
  const { t } = useTranslation();
  const { symptoms } = useRecords();
  const names = useMemo(() => symptomNames(symptoms), [symptoms]);
  const chosen = names.filter((name) => foldName(name) === foldName(typed));
  const offered = chosen.length > 0 ? names : names.filter((name) => matchesSearch(typed, name));
  if (offered.length === 0) return null;
  return (
    <Pills
      label={t('symptoms.recent')}
      choices={choicesOf(offered.slice(0, MOST_SHOWN))}
      chosen={chosen}
      onToggle={(name) => onPick(chosen.includes(name) ? '' : name)}
    />
  );
}
