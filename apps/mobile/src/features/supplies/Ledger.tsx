import { ledgerOf, wallClockOf, type LedgerLine, type SupplyItem } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { dotted, showDate, showDayTime, showSigned, showTime } from '@/i18n/format';

import { readable, showQuantity } from './supply-words';

const LINES_AT_FIRST = 10;

function LedgerRow({ adjustment, balance, dose, doseAt }: LedgerLine) {
  const { t } = useTranslation();
  const today = useToday();
  const { detail, edit, reason, delta, note } = adjustment;
  const kind = edit?.event ?? (detail === 'beforeCount' ? undefined : detail) ?? reason;
  const logged = wallClockOf(new Date(adjustment.at));
  const goesWithoutSaying = !edit && doseAt?.date === logged.date && doseAt.time === logged.time;
  return (
    <ListRow
      title={t(`supplies.entry.${kind}`)}
      captions={[
        doseAt &&
          !goesWithoutSaying &&
          t('supplies.forDose', {
            date: showDate(doseAt.date, 'short'),
            time: showTime(doseAt.time),
          }),
        dotted(showDayTime(logged, today), t('supplies.left', { quantity: showQuantity(balance) })),
        note,
      ]}
      value={showSigned(readable(delta))}
      onPress={dose && (() => router.navigate(`/doses/${dose.id}`))}
    />
  );
}

interface LedgerProps {
  supply: SupplyItem;
}

/** Every change to a supply, newest first, with the running count. */
export function Ledger({ supply }: LedgerProps) {
  const { t } = useTranslation();
  const [count, setCount] = useState(LINES_AT_FIRST);
  const lines = ledgerOf(useRecords(), supply, count + 1);
  return (
    <>
      <Panel variant="rows" heading={t('supplies.ledger')}>
        {lines.slice(0, count).map((line) => (
          <LedgerRow key={line.adjustment.id} {...line} />
        ))}
      </Panel>
      {lines.length > count && (
        <PillButton
          variant="text"
          title={t('common.showMore')}
          onPress={() => setCount(count * 3)}
        />
      )}
    </>
  );
}
