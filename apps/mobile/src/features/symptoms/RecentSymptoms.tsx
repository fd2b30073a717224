import { foldName, symptomNames } from '@treatment-log/domain';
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
  const names = symptomNames(symptoms);
  const chosen = names.filter((name) => foldName(name) === foldName(typed));
  const isRecent = names.slice(0, MOST_SHOWN).some((name) => chosen.includes(name));
  const offered = isRecent
    ? names
    : names.filter((name) => foldName(name).includes(foldName(typed)));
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
