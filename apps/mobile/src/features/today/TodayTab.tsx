import {
  agendaFor,
  dateOf,
  earlierOccurrences,
  type LocalDate,
  type Occurrence,
} from '@treatment-log/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { RoundButton } from '@/components/RoundButton';
import { useNow } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { NoTreatments } from '@/features/common/NoTreatments';
import { TabPage } from '@/features/common/TabPage';
import { DoseRow } from '@/features/doses/DoseRow';
import { SkipSheet } from '@/features/doses/SkipSheet';
import { TakeSheet } from '@/features/doses/TakeSheet';
import { showDate } from '@/i18n/format';

import { DaySummary } from './DaySummary';
import { OccurrenceRow } from './OccurrenceRow';
import { TodayNotices } from './TodayNotices';
import { WeekStrip } from './WeekStrip';

export function TodayTab() {
  const { t } = useTranslation();
  const now = useNow();
  const records = useRecords();
  const today = dateOf(now);
  // A day picked yesterday is forgotten, so each day opens on itself.
  const [picked, setPicked] = useState<{ on: LocalDate; date: LocalDate } | null>(null);
  const [sheet, setSheet] = useState<{ how: 'take' | 'skip'; occurrence: Occurrence } | null>(null);
  const shown = picked?.on === today ? picked.date : today;

  const { occurrences, otherDoses } = agendaFor(records, shown);
  const earlier = shown === today ? earlierOccurrences(records, now) : [];
  const unscheduled = records.treatments.filter(
    ({ id, status }) =>
      status === 'active' && !records.schedules.some(({ treatmentId }) => treatmentId === id),
  );
  const rows = (list: Occurrence[]) =>
    list.map((occurrence) => (
      <OccurrenceRow
        key={occurrence.key}
        occurrence={occurrence}
        records={records}
        now={now}
        onRecord={(how) => setSheet({ how, occurrence })}
      />
    ));
  const RecordSheet = sheet?.how === 'skip' ? SkipSheet : TakeSheet;

  return (
    <TabPage
      label={showDate(today, 'long')}
      title={t('today.title')}
      action={
        <RoundButton
          icon="medkit-outline"
          label={t('treatments.title')}
          onPress={() => router.navigate('/treatments')}
        />
      }
    >
      <TodayNotices records={records} />
      {records.treatments.length === 0 ? (
        <NoTreatments />
      ) : (
        <>
          <DaySummary
            records={records}
            now={now}
            occurrences={shown === today ? occurrences : agendaFor(records, today).occurrences}
          />
          <WeekStrip
            records={records}
            today={today}
            shown={shown}
            onShow={(date) => setPicked({ on: today, date })}
          />
          {shown !== today && (
            <PillButton
              compact
              variant="outlined"
              title={t('today.backToToday')}
              onPress={() => setPicked(null)}
            />
          )}
          {earlier.length > 0 && (
            <Panel variant="rows" heading={t('today.earlier')}>
              {rows(earlier)}
            </Panel>
          )}
          {occurrences.length > 0 && (
            <Panel
              variant="rows"
              heading={shown !== today || earlier.length > 0 ? showDate(shown, 'long') : undefined}
            >
              {rows(occurrences)}
            </Panel>
          )}
          {occurrences.length === 0 && shown !== today && (
            <Typography tone="neutral" centered>
              {t('today.nothingOnDay')}
            </Typography>
          )}
          {otherDoses.length > 0 && (
            <Panel variant="rows" heading={t('today.otherDoses')}>
              {otherDoses.map((dose) => (
                <DoseRow key={dose.id} dose={dose} />
              ))}
            </Panel>
          )}
          <VStack gap="lg">
            {records.schedules.length === 0 &&
              unscheduled.map(({ id, name }) => (
                <Notice
                  key={id}
                  message={t('today.noSchedule', { name })}
                  action={{
                    title: t('schedules.add'),
                    onPress: () => router.navigate(`/schedules/new?treatmentId=${id}`),
                  }}
                />
              ))}
            <PillButton
              variant="outlined"
              icon="add"
              title={t('doses.logOneOff')}
              onPress={() => router.navigate('/doses/new')}
            />
          </VStack>
        </>
      )}
      {sheet && <RecordSheet occurrence={sheet.occurrence} onClose={() => setSheet(null)} />}
    </TabPage>
  );
}
