import { clockOf, findById, type DoseEntry } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/use-now';
import { dotted, showAmount, showDayTime, showEntryTime } from '@/i18n/format';
import { recordsStore } from '@/store/records-store';

import { doseBadge } from './dose-words';

interface DoseRowProps {
  dose: DoseEntry;
}

export function DoseRow({ dose }: DoseRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { occurrence, status, treatmentId } = dose;
  const name = useStore(
    recordsStore,
    ({ records }) => findById(records.treatments, treatmentId)?.name,
  );
  const taken = status === 'taken';
  const scheduled = occurrence && showDayTime(occurrence, today);
  const forAnotherDay = taken && scheduled && occurrence.date !== clockOf(dose).date;
  return (
    <ListRow
      title={name ?? t('doses.unknownTreatment')}
      captions={[
        dotted(!taken && scheduled ? scheduled : showEntryTime(dose, today), showAmount(dose)),
        forAnotherDay && t('doses.forDay', { when: scheduled }),
        dotted(dose.oneOff && t('doses.oneOff'), taken && dose.site),
      ]}
      excerpt={dose.note}
      badges={[doseBadge(status)]}
      onPress={() => router.navigate(`/doses/${dose.id}`)}
    />
  );
}
