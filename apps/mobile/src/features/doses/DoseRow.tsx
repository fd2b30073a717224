import { findById, type DoseEntry } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { dotted, showAmount, showDayTime, showInstant } from '@/i18n/format';

import { doseBadge } from './dose-words';

interface DoseRowProps {
  dose: DoseEntry;
}

export function DoseRow({ dose }: DoseRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const treatment = findById(useRecords().treatments, dose.treatmentId);
  const when =
    dose.status === 'skipped' && dose.occurrence
      ? showDayTime(dose.occurrence, today)
      : showInstant(dose.at, today);
  return (
    <ListRow
      title={treatment?.name ?? t('doses.unknownTreatment')}
      captions={[
        dotted(when, showAmount(dose)),
        dotted(dose.oneOff && t('doses.oneOff'), dose.site),
      ]}
      excerpt={dose.note}
      badges={[doseBadge(dose.status)]}
      onPress={() => router.navigate(`/doses/${dose.id}`)}
    />
  );
}
