import {
  concentrationUnitNamed,
  nextUnrecorded,
  pauseTreatment,
  restoreTreatment,
  resumeTreatment,
  type TreatmentHistory,
} from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { HStack, VStack } from '@/components/Stacks';
import { StatusBadge } from '@/components/StatusBadge';
import { Typography } from '@/components/Typography';
import { dispatchOrTell } from '@/features/common/feedback';
import { useToday } from '@/hooks/use-now';
import { dotted, showAmount, showDayTime, showNumber } from '@/i18n/format';

import { MoveOffers } from './MoveOffers';
import { treatmentBadge } from './treatment-words';

const STATUS_ACTIONS = {
  active: { words: 'pause', command: pauseTreatment },
  paused: { words: 'resume', command: resumeTreatment },
  archived: { words: 'restore', command: restoreTreatment },
} as const;

interface TreatmentSummaryProps {
  history: TreatmentHistory;
}

export function TreatmentSummary({ history }: TreatmentSummaryProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { treatment } = history;
  const { id, name, status, concentration, concentrationUnit, notes, asNeeded } = treatment;
  const next = nextUnrecorded(history, today);
  const { words, command } = STATUS_ACTIONS[status];
  const perMl = concentrationUnitNamed(concentrationUnit) ?? concentrationUnit ?? '';

  function whatIsNext() {
    if (status !== 'active') return t('treatments.haltedNote');
    if (!next) return t(asNeeded ? 'treatments.asNeeded' : 'treatments.noNextDose');
    return t('treatments.nextDose', { when: dotted(showDayTime(next, today), showAmount(next)) });
  }
  return (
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
              treatment.unit !== treatment.form && treatment.unit,
              concentration !== null && `${showNumber(concentration)} ${perMl}`,
            )}
          </Typography>
        </HStack>
        <Typography>{whatIsNext()}</Typography>
        {notes !== '' && <Typography variant="caption">{notes}</Typography>}
      </VStack>
      <MoveOffers history={history} />
      <PillButton
        variant={status === 'active' ? 'outlined' : 'filled'}
        title={t(`treatments.${words}`)}
        onPress={() =>
          dispatchOrTell(
            command(id),
            status === 'active' ? t('treatments.paused', { name }) : undefined,
          )
        }
      />
    </Panel>
  );
}
