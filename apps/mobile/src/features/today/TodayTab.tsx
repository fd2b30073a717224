import {
  agendaOf,
  dateOf,
  daysBetween,
  earlierOccurrences,
  gapsOf,
  historiesOf,
  LOOKAHEAD_DAYS,
  shiftDate,
  weekdayOf,
} from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { RoundButton } from '@/components/RoundButton';
import { NoTreatments } from '@/features/common/NoTreatments';
import { TabPage } from '@/features/common/TabPage';
import { DoseRow } from '@/features/doses/DoseRow';
import { DamageNotice } from '@/features/storage/DamageNotice';
import { SupplyNotices } from '@/features/supplies/SupplyNotices';
import { useNow } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { showDate, showDay, showWeekday } from '@/i18n/format';
import { recordsStore } from '@/store/records-store';

import { AsNeededPanel } from './AsNeededPanel';
import { DayDoses } from './DayDoses';
import { DaySummary } from './DaySummary';
import { GapNotice } from './GapNotice';
import { RecordSheets } from './RecordSheets';
import { pickDay, pickedAt, todayView } from './show-today';
import { TodayNotices } from './TodayNotices';
import { WeekStrip } from './WeekStrip';

export function TodayTab() {
  const { t } = useTranslation();
  const now = useNow();
  const records = useRecords();
  const today = dateOf(now);
  const date = useStore(todayView, (view) => pickedAt(now, view)) ?? today;

  const histories = historiesOf(records);
  const agenda = agendaOf(histories, date);
  const earlier = date === today ? earlierOccurrences(records, now) : [];
  const gaps = date === today ? gapsOf(records, now) : [];
  // Only one notice stands above the summary, so that the first due dose stays in view.
  const damaged = useStore(recordsStore, (state) => state.damaged.length > 0);
  const isNearby = Math.abs(daysBetween(today, date)) <= 1;
  return (
    <TabPage
      label={showDate(date, 'long')}
      title={isNearby ? showDay(date, today) : showWeekday(weekdayOf(date), 'long')}
      action={
        <RoundButton
          icon="medkit-outline"
          label={t('treatments.title')}
          onPress={() => router.navigate('/treatments')}
        />
      }
    >
      <DamageNotice />
      {!damaged && <SupplyNotices />}
      {histories.length === 0 ? (
        <NoTreatments />
      ) : (
        <>
          <DaySummary records={records} date={date} agenda={agenda} earlier={earlier} now={now} />
          <WeekStrip
            histories={histories}
            chosen={date}
            last={shiftDate(today, LOOKAHEAD_DAYS)}
            onPick={pickDay}
          />
          <GapNotice gaps={gaps} />
          <DayDoses
            crowded={damaged || gaps.length > 0}
            occurrences={agenda.occurrences}
            earlier={earlier}
            records={records}
            now={now}
          />
          {agenda.otherDoses.length > 0 && (
            <Panel variant="rows" heading={t('today.otherDoses')}>
              {agenda.otherDoses.map((dose) => (
                <DoseRow key={dose.id} dose={dose} />
              ))}
            </Panel>
          )}
          {damaged && <SupplyNotices />}
          <TodayNotices records={records} />
          <AsNeededPanel records={records} date={date} now={now} />
          <PillButton
            variant="outlined"
            icon="add"
            title={t('doses.logOneOff')}
            onPress={() => router.navigate(`/doses/new?date=${date}`)}
          />
        </>
      )}
      <RecordSheets />
    </TabPage>
  );
}
