import type { SymptomEntry } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { showInstant } from '@/i18n/format';

interface SymptomRowProps {
  entry: SymptomEntry;
}

export function SymptomRow({ entry: { id, name, severity, at, notes } }: SymptomRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="pulse-outline"
      title={name}
      captions={[showInstant(at)]}
      excerpt={notes}
      value={t('symptoms.severityOf', { severity: String(severity) })}
      onPress={() => router.navigate({ pathname: '/symptoms/[id]', params: { id } })}
    />
  );
}
