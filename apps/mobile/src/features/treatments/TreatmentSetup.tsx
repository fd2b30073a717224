import { suppliesOf, type LocalDate, type TreatmentHistory } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/Typography';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { useRecords } from '@/hooks/use-records';
import { showRegimen, showSpan } from '@/features/schedules/schedule-words';
import { SupplyRow } from '@/features/supplies/SupplyRow';
import { dotted, showAmount } from '@/i18n/format';

interface TreatmentSetupProps {
  history: TreatmentHistory;
  today: LocalDate;
}

/** A treatment's schedules and supplies. The filled button is the next step. */
export function TreatmentSetup({ history: { treatment, schedules }, today }: TreatmentSetupProps) {
  const { t } = useTranslation();
  const supplies = suppliesOf(useRecords(), treatment.id);
  return (
    <>
      <Panel heading={t('schedules.heading')}>
        {schedules.length === 0 && (
          <Typography tone="neutral">{t('schedules.emptyHint')}</Typography>
        )}
        {schedules.map((schedule) => (
          <ListRow
            key={schedule.id}
            icon="calendar-outline"
            title={showAmount(schedule)}
            captions={[
              showRegimen(schedule),
              dotted(showSpan(schedule, today), !schedule.reminders && t('schedules.remindersOff')),
            ]}
            onPress={() => router.navigate(`/schedules/${schedule.id}`)}
          />
        ))}
        <PillButton
          variant={schedules.length === 0 ? 'filled' : 'outlined'}
          title={t('schedules.add')}
          onPress={() => router.navigate(`/schedules/new?treatmentId=${treatment.id}`)}
        />
      </Panel>
      <Panel heading={t('supplies.heading')}>
        {supplies.length === 0 && <Typography tone="neutral">{t('supplies.emptyHint')}</Typography>}
        {supplies.map((supply) => (
          <SupplyRow key={supply.id} supply={supply} />
        ))}
        <PillButton
          variant={schedules.length > 0 && supplies.length === 0 ? 'filled' : 'outlined'}
          title={t('supplies.add')}
          onPress={() => router.navigate(`/supplies/new?treatmentId=${treatment.id}`)}
        />
      </Panel>
    </>
  );
}
