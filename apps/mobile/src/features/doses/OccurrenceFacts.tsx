import { amountBefore, historyOf, type Occurrence, type Records } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { useToday } from '@/hooks/use-now';
import { showAmount, showDayTime } from '@/i18n/format';

import { showNextScheduled } from './dose-words';

interface OccurrenceFactsProps {
  occurrence: Occurrence;
  records: Records;
}

/** What to know about a dose before recording it. */
export function OccurrenceFacts({ occurrence, records }: OccurrenceFactsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { treatment } = occurrence;
  const history = historyOf(records, treatment);
  const next = showNextScheduled(records, occurrence, today);
  const before = amountBefore(history, occurrence);
  return (
    <VStack>
      <Typography tone="neutral">
        {t('doses.scheduledFor', { when: showDayTime(occurrence, today) })}
      </Typography>
      {treatment.notes !== '' && <Typography variant="caption">{treatment.notes}</Typography>}
      {before && (
        <Notice
          message={t('doses.amountChanged', {
            from: showAmount(before),
            to: showAmount(occurrence),
          })}
        />
      )}
      {next && <Notice message={next} />}
    </VStack>
  );
}
