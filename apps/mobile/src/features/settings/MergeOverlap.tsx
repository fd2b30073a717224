import {
  findById,
  hasRunBy,
  historyOf,
  shiftDate,
  type NewOverlap,
  type Records,
} from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { showChangeover } from '@/features/schedules/changeover-words';
import { useToday } from '@/hooks/use-now';
import { asLines, showDate } from '@/i18n/format';

import { showPlan } from './effect-details';

interface MergeOverlapProps {
  overlap: NewOverlap;
  /** The records that each answer leads to. */
  outcomes: { endEarlier: Records; keepBoth: Records };
  busy: boolean;
  onAnswer: (answer: 'endEarlier' | 'keepBoth') => void;
}

export function MergeOverlap({ overlap, outcomes, busy, onAnswer }: MergeOverlapProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { earlier, later, changeover } = overlap;
  const treatment = findById(outcomes.keepBoth.treatments, later.treatmentId);
  const eve = shiftDate(changeover, -1);
  const titles = {
    endEarlier: hasRunBy(earlier, eve)
      ? t('backup.overlap.endEarlier', { date: showDate(eve) })
      : t('backup.overlap.dropEarlier'),
    keepBoth: t('schedules.keepBoth'),
  };

  const dosesAround = (records: Records) =>
    treatment ? asLines(...showChangeover(historyOf(records, treatment), changeover, today)) : '';
  return (
    <>
      <Typography>
        {t('backup.overlap.message', { name: treatment?.name, date: showDate(changeover) })}
      </Typography>
      {[earlier, later].map((schedule, index) => (
        <Typography key={schedule.id} variant="label">
          {t(index === 0 ? 'backup.overlap.first' : 'backup.overlap.second', {
            plan: showPlan(schedule, today),
          })}
        </Typography>
      ))}
      {(['endEarlier', 'keepBoth'] as const).map((answer) => (
        <VStack key={answer}>
          <PillButton
            variant="outlined"
            title={titles[answer]}
            disabled={busy}
            onPress={() => onAnswer(answer)}
          />
          <Notice tone="neutral" icon="calendar-outline" message={dosesAround(outcomes[answer])} />
        </VStack>
      ))}
    </>
  );
}
