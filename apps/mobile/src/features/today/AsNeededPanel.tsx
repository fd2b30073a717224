import {
  lastTakenDose,
  totalsOfLastDay,
  type LocalDate,
  type Records,
} from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { showLastTaken } from '@/features/doses/dose-words';
import { showAmount } from '@/i18n/format';

interface AsNeededPanelProps {
  records: Records;
  /** The day shown. */
  date: LocalDate;
  now: Date;
}

export function AsNeededPanel({ records, date, now }: AsNeededPanelProps) {
  const { t } = useTranslation();
  const treatments = records.treatments.filter((one) => one.asNeeded && one.status === 'active');
  if (treatments.length === 0) return null;
  return (
    <Panel variant="rows" heading={t('treatments.asNeeded')}>
      {treatments.map(({ id, name }) => {
        const last = lastTakenDose(records, id, now);
        const total = totalsOfLastDay(records, id, now).map(showAmount).join(' + ');
        return (
          <ListRow
            key={id}
            title={name}
            captions={[
              showLastTaken(last, now),
              last && t('today.lastDay', { total: total || t('today.none') }),
            ]}
          >
            <PillButton
              compact
              variant="outlined"
              title={t('doses.logDose')}
              about={name}
              onPress={() => router.navigate(`/doses/new?treatmentId=${id}&date=${date}`)}
            />
          </ListRow>
        );
      })}
    </Panel>
  );
}
