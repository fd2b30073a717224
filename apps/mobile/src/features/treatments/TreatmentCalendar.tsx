import {
  agendaOf,
  LOOKAHEAD_DAYS,
  shiftDate,
  statusOf,
  type LocalDate,
  type TreatmentHistory,
} from '@treatment-log/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { MonthCalendar } from '@/features/calendar/MonthCalendar';
import { doseBadge } from '@/features/doses/dose-words';
import { DoseRow } from '@/features/doses/DoseRow';
import { pickDay, showToday } from '@/features/today/show-today';
import { useNow, useToday } from '@/hooks/use-now';
import { showAmount, showDayTime } from '@/i18n/format';

interface DayRowsProps {
  history: TreatmentHistory;
  date: LocalDate;
}

function DayRows({ history, date }: DayRowsProps) {
  const { t } = useTranslation();
  const [now, today] = [useNow(), useToday()];
  const { occurrences, otherDoses } = agendaOf([history], date);
  function openOnToday() {
    showToday();
    pickDay(date);
  }
  const onToday = date <= shiftDate(today, LOOKAHEAD_DAYS) ? openOnToday : undefined;
  return (
    <Panel variant="rows">
      {occurrences.map((one) => {
        const { key, dose } = one;
        return (
          <ListRow
            key={key}
            title={showAmount(dose ?? one)}
            captions={[showDayTime(one, today)]}
            badges={[doseBadge(statusOf(one, now))]}
            onPress={dose ? () => router.navigate(`/doses/${dose.id}`) : onToday}
          />
        );
      })}
      {otherDoses.map((dose) => (
        <DoseRow key={dose.id} dose={dose} />
      ))}
      {occurrences.length + otherDoses.length === 0 && <ListRow title={t('today.nothingOnDay')} />}
    </Panel>
  );
}

interface TreatmentCalendarProps {
  history: TreatmentHistory;
}

/** A month of the treatment's doses. Tapping a day lists them. */
export function TreatmentCalendar({ history }: TreatmentCalendarProps) {
  const [within, setWithin] = useState(useToday());
  const [chosen, setChosen] = useState<LocalDate | null>(null);
  return (
    <>
      <MonthCalendar
        histories={[history]}
        within={within}
        chosen={chosen}
        onPick={setChosen}
        onTurn={(date) => {
          setWithin(date);
          setChosen(null);
        }}
      />
      {chosen && <DayRows history={history} date={chosen} />}
    </>
  );
}
