import { groupBy, lookAhead, type LocalDate, type TreatmentHistory } from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { dotted, showAmount, showDay } from '@/i18n/format';

const DAYS_AT_FIRST = 5;

interface LookAheadProps {
  history: TreatmentHistory;
  today: LocalDate;
}

export function LookAhead({ history, today }: LookAheadProps) {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  const days = [...groupBy(lookAhead(history, today), ({ date }) => date)];
  if (days.length === 0) return null;
  const shown = whole ? days : days.slice(0, DAYS_AT_FIRST);
  return (
    <Panel variant="rows" heading={t('treatments.lookAhead')}>
      {shown.map(([date, occurrences]) => (
        <ListRow
          key={date}
          title={showDay(date, today)}
          captions={occurrences.map(({ time, dose, version }) =>
            dotted(time, showAmount(dose ?? version), dose && t(`doses.status.${dose.status}`)),
          )}
        />
      ))}
      {shown.length < days.length && (
        <PillButton
          variant="text"
          title={t('common.showMore')}
          about={t('treatments.lookAhead')}
          onPress={() => setWhole(true)}
        />
      )}
    </Panel>
  );
}
