import {
  saveSchedule,
  shiftDate,
  type Command,
  type Schedule,
  type ScheduleDraft,
} from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import { dotted, showAmount, showDate } from '@/i18n/format';

import { showRegimen } from './schedule-words';
import { ScheduleOutlook } from './ScheduleOutlook';

interface OverlapSheetProps {
  draft: ScheduleDraft;
  others: Schedule[];
  onChoose: (save: Command) => void;
  onClose: () => void;
}

export function OverlapSheet({ draft, others, onChoose, onClose }: OverlapSheetProps) {
  const { t } = useTranslation();
  const options = [
    {
      title: t('schedules.endOther', { date: showDate(shiftDate(draft.startDate, -1)) }),
      save: saveSchedule(null, draft, { endEarlier: true }),
    },
    { title: t('schedules.keepBoth'), save: saveSchedule(null, draft) },
  ];
  return (
    <Sheet title={t('schedules.overlapTitle')} onClose={onClose}>
      {others.map((other) => (
        <Typography key={other.id} tone="neutral">
          {dotted(showAmount(other), showRegimen(other))}
        </Typography>
      ))}
      {options.map(({ title, save }) => (
        <VStack key={title}>
          <PillButton variant="outlined" title={title} onPress={() => onChoose(save)} />
          <ScheduleOutlook save={save} />
        </VStack>
      ))}
    </Sheet>
  );
}
