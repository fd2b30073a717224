import type { SymptomEntry } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/use-now';
import { showEntryTime } from '@/i18n/format';

interface SymptomRowProps {
  entry: SymptomEntry;
}

export function SymptomRow({ entry }: SymptomRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { id, name, severity, notes } = entry;
  return (
    <ListRow
      icon="pulse-outline"
      title={name}
      captions={[showEntryTime(entry, today)]}
      excerpt={notes}
      value={t('symptoms.severityOf', { severity: String(severity) })}
      onPress={() => router.navigate({ pathname: '/symptoms/[id]', params: { id } })}
    />
  );
}
