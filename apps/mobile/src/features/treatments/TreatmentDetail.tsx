import {
  archiveTreatment,
  dateOf,
  deleteTreatment,
  historyOf,
  nextUnrecorded,
  pauseTreatment,
  recentDoses,
  resumeTreatment,
  type Treatment,
} from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { HStack, VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { RoundButton } from '@/components/RoundButton';
import { StackPage } from '@/components/StackPage';
import { StatusBadge } from '@/components/StatusBadge';
import { useNow } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { goBack } from '@/components/go-back';
import { DeleteButton } from '@/features/common/DeleteButton';
import { dispatchOrTell } from '@/features/common/feedback';
import { DoseRow } from '@/features/doses/DoseRow';
import { dotted, showDayTime, showNumber } from '@/i18n/format';

import { LookAhead } from './LookAhead';
import { treatmentBadge } from './treatment-words';
import { TreatmentSetup } from './TreatmentSetup';

const RECENT_DOSES = 5;
const STATUS_ACTIONS = { active: 'pause', paused: 'resume', archived: 'restore' } as const;

interface TreatmentDetailProps {
  treatment: Treatment;
}

export function TreatmentDetail({ treatment }: TreatmentDetailProps) {
  const { t } = useTranslation();
  const today = dateOf(useNow());
  const records = useRecords();
  const { id, name, status, concentration, concentrationUnit, notes } = treatment;
  const history = historyOf(records, treatment);
  const next = nextUnrecorded(history, today);
  const recent = recentDoses(records, id, RECENT_DOSES);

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
      <Panel>
        <VStack>
          <Typography role="heading" variant="heading">
            {name}
          </Typography>
          <HStack>
            <StatusBadge {...treatmentBadge(treatment)} />
            <Typography variant="caption">
              {dotted(
                t(`treatments.forms.${treatment.form}`),
                treatment.unit,
                concentration !== null && `${showNumber(concentration)} ${concentrationUnit ?? ''}`,
              )}
            </Typography>
          </HStack>
          <Typography>
            {next
              ? t('treatments.nextDose', { when: showDayTime(next, today) })
              : t(status === 'active' ? 'treatments.noNextDose' : 'treatments.haltedNote')}
          </Typography>
          {notes !== '' && <Typography variant="caption">{notes}</Typography>}
        </VStack>
        <PillButton
          variant={status === 'active' ? 'outlined' : 'filled'}
          title={t(`treatments.${STATUS_ACTIONS[status]}`)}
          onPress={() =>
            dispatchOrTell(status === 'active' ? pauseTreatment(id) : resumeTreatment(id))
          }
        />
      </Panel>
      <TreatmentSetup history={history} today={today} />
      <LookAhead history={history} today={today} />
      {recent.length > 0 && (
        <Panel variant="rows" heading={t('treatments.recentDoses')}>
          {recent.map((dose) => (
            <DoseRow key={dose.id} dose={dose} />
          ))}
        </Panel>
      )}
      <DeleteButton
        title={t('treatments.deleteTitle', { name })}
        message={t('treatments.deleteMessage')}
        gentler={
          status !== 'archived' && {
            title: t('treatments.archive'),
            command: archiveTreatment(id),
            done: t('treatments.archived', { name }),
          }
        }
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
