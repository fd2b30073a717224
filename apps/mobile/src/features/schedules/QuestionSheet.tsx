import {
  findById,
  fromDate,
  previewSchedule,
  shiftDate,
  type Command,
  type Records,
  type ScheduleAnswers,
  type ScheduleDraft,
  type SchedulePreview,
  type ScheduleQuestion,
} from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import { VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { useNow, useToday } from '@/hooks/use-now';
import { asLines, dotted, showDate } from '@/i18n/format';

import { showChangeover } from './changeover-words';
import { showLeftToday, showMissesRemoved } from './preview-words';
import { showAmounts, showRegimen, showSpan } from './schedule-words';

interface QuestionSheetProps {
  records: Records;
  draft: ScheduleDraft;
  question: ScheduleQuestion;
  saveWith: (answer: ScheduleAnswers) => Command;
  onAnswer: (answer: ScheduleAnswers) => void;
  onClose: () => void;
}

/** Asks before a save doubles or drops doses. Each answer shows the doses that it leads to. */
export function QuestionSheet(props: QuestionSheetProps) {
  const { t } = useTranslation();
  const [now, today] = [useNow(), useToday()];
  const { records, draft, saveWith, onAnswer } = props;
  const { asks, about, changeover } = props.question;
  const date = showDate(shiftDate(changeover, -1));

  function titleOf(yes: boolean, { schedule, after }: SchedulePreview) {
    if (asks === 'goOn') return t(yes ? 'schedules.goOn' : 'schedules.stopNow');
    if (!yes) return t('schedules.keepBoth');
    const kept = about.map(({ id }) => findById(after.schedules, id));
    const othersEnd = about.some((other, place) => kept[place]?.endDate !== other.endDate);
    if (schedule.endDate !== draft.endDate) {
      return othersEnd ? t('schedules.inTurn') : t('schedules.endThis', { date });
    }
    return kept.some(Boolean) ? t('schedules.endOther', { date }) : t('schedules.replaceOther');
  }
  function outcomeOf(preview: SchedulePreview) {
    return asLines(
      ...showChangeover(preview.after, changeover, today),
      changeover <= today && showLeftToday(preview),
      showMissesRemoved(preview),
    );
  }
  return (
    <Sheet
      title={t(`schedules.asks.${asks}`, { date: showDate(changeover) })}
      onClose={props.onClose}
    >
      {about.map((other) => (
        <Typography key={other.id} tone="neutral">
          {dotted(
            showAmounts(fromDate(other, today), other),
            showRegimen(other),
            showSpan(other, today),
          )}
        </Typography>
      ))}
      {[true, false].map((yes) => {
        const preview = previewSchedule(records, saveWith({ [asks]: yes }), now);
        return (
          preview && (
            <VStack key={String(yes)}>
              <PillButton
                variant="outlined"
                title={titleOf(yes, preview)}
                onPress={() => onAnswer({ [asks]: yes })}
              />
              <Notice tone="neutral" icon="calendar-outline" message={outcomeOf(preview)} />
            </VStack>
          )
        );
      })}
    </Sheet>
  );
}
