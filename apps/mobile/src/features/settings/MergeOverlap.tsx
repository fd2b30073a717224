import {
  changeoverAt,
  findById,
  hasRunBy,
  historyOf,
  shiftDate,
  type NewOverlap,
  type Records,
} from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/PillButton';
import { VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { useToday } from '@/hooks/use-now';
import { dotted, showAmount, showDate, showDayTime, showDuration } from '@/i18n/format';

import { showPlan } from './effect-words';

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
    keepBoth: t('backup.overlap.keepBoth'),
  };

  function dosesAround(records: Records) {
    if (!treatment) return '';
    const { doses, shortestGapMs } = changeoverAt(historyOf(records, treatment), changeover);
    const rows = doses.map((dose) => dotted(showDayTime(dose, today), showAmount(dose)));
    if (shortestGapMs !== null)
      rows.push(t('backup.overlap.shortestGap', { span: showDuration(shortestGapMs) }));
    return rows.join('\n');
  }
  return (
    <>
      <Typography>
        {t('backup.overlap.message', { name: treatment?.name, date: showDate(changeover) })}
      </Typography>
      {[earlier, later].map((schedule, index) => (
        <Typography key={schedule.id} variant="label">
          {`${index + 1}. ${showPlan(schedule, today)}`}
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
          <Typography variant="caption">{dosesAround(outcomes[answer])}</Typography>
        </VStack>
      ))}
    </>
  );
}
