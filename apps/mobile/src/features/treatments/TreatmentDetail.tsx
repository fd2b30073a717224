import {
  archiveTreatment,
  deleteTreatment,
  hasEnded,
  historyOf,
  recentDoses,
  type Treatment,
} from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/go-back';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { RoundButton } from '@/components/RoundButton';
import { StackPage } from '@/components/StackPage';
import { DeleteButton } from '@/features/common/DeleteButton';
import { dispatchOrTell } from '@/features/common/feedback';
import { DoseRow } from '@/features/doses/DoseRow';
import { ScheduleRow } from '@/features/schedules/ScheduleRow';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';

import { TreatmentCalendar } from './TreatmentCalendar';
import { TreatmentPlan } from './TreatmentPlan';
import { TreatmentSummary } from './TreatmentSummary';
import { TreatmentSupplies } from './TreatmentSupplies';

const RECENT_DOSES = 5;

interface TreatmentDetailProps {
  treatment: Treatment;
}

export function TreatmentDetail({ treatment }: TreatmentDetailProps) {
  const { t } = useTranslation();
  const today = useToday();
  const records = useRecords();
  const { id, name, status } = treatment;
  const history = historyOf(records, treatment);
  const scheduled = history.schedules.length > 0;
  const ended = history.schedules.filter((schedule) => hasEnded(schedule, today));
  const recent = recentDoses(records, id, RECENT_DOSES);
  const archiving = status !== 'archived' && {
    command: archiveTreatment(id),
    done: t('treatments.archived', { name }),
  };

  return (
    <StackPage
      title={t('treatments.detailTitle')}
      action={
        <RoundButton
          icon="create-outline"
          label={t('treatments.editTitle')}
          onPress={() => router.navigate(`/treatments/${id}/edit`)}
        />
      }
    >
      <TreatmentSummary history={history} />
      <TreatmentPlan history={history} />
      {scheduled && <TreatmentCalendar history={history} />}
      {scheduled && status === 'active' && (
        <PillButton
          variant="outlined"
          title={t('gaps.fillIn')}
          onPress={() => router.navigate(`/treatments/${id}/fill-in`)}
        />
      )}
      <TreatmentSupplies history={history} />
      {recent.length > 0 && (
        <Panel variant="rows" heading={t('treatments.recentDoses')}>
          {recent.map((dose) => (
            <DoseRow key={dose.id} dose={dose} />
          ))}
        </Panel>
      )}
      {ended.length > 0 && (
        <Panel variant="rows" heading={t('schedules.endedHeading')}>
          {ended.map((schedule) => (
            <ScheduleRow key={schedule.id} schedule={schedule} />
          ))}
        </Panel>
      )}
      {archiving && (
        <PillButton
          variant="outlined"
          title={t('treatments.archive')}
          onPress={() => dispatchOrTell(archiving.command, archiving.done)}
        />
      )}
      <DeleteButton
        title={t('treatments.deleteTitle', { name })}
        message={t('treatments.deleteMessage')}
        gentler={archiving && { ...archiving, title: t('treatments.keepArchived') }}
        removal={{
          title: t('treatments.deleteAll'),
          command: deleteTreatment(id),
          done: t('treatments.deleted', { name }),
        }}
        onDeleted={goBack}
      />
    </StackPage>
  );
}
