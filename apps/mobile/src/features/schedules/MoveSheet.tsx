import {
  countFromDose,
  dateOf,
  findById,
  hasEnded,
  previewSchedule,
  type Move,
} from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { ErrorLine } from '@/components/ErrorLine';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { useSnapshot } from '@/hooks/use-records';
import { useSaving } from '@/hooks/use-saving';
import { asLines, showDate } from '@/i18n/format';

import { showChangeover } from './changeover-words';
import { showNextDates, showRegimen, showStep, showSteps } from './schedule-words';

interface MoveSheetProps {
  move: Move;
  onClose: () => void;
}

/** Shows what "Count from this dose" would do, before it does it. */
export function MoveSheet({ move: { dose, takenOn, days, followers }, onClose }: MoveSheetProps) {
  const { t } = useTranslation();
  const { records, opened } = useSnapshot();
  const { busy, failure, save } = useSaving();
  const preview = previewSchedule(records, countFromDose(dose.id), opened);
  const endDate = preview?.schedule.endDate;
  const beside = preview?.after.schedules.some(
    (one) => one.id !== dose.scheduleId && !hasEnded(one, takenOn) && !findById(followers, one.id),
  );
  return (
    <Sheet
      title={t('schedules.moveTitle', { date: showDate(takenOn) })}
      onClose={onClose}
      footer={
        <>
          {failure && <ErrorLine message={failure} />}
          <PillButton
            title={t('schedules.countFrom')}
            busy={busy}
            onPress={() => save(countFromDose(dose.id), onClose)}
          />
          <PillButton
            variant="text"
            title={t('schedules.leaveAsIs')}
            disabled={busy}
            onPress={onClose}
          />
        </>
      }
    >
      <Typography tone="neutral">
        {t(days > 0 ? 'schedules.movesLater' : 'schedules.movesEarlier', { count: Math.abs(days) })}
      </Typography>
      {preview && (
        <Notice
          icon="calendar-outline"
          message={asLines(
            showRegimen(preview.schedule),
            showNextDates(preview.nextDates),
            ...showSteps(preview.schedule),
            !!endDate && t('schedules.until', { date: showDate(endDate) }),
            ...followers.map((next) => showStep(next, next.startDate, next)),
          )}
        />
      )}
      {preview && beside && (
        <>
          <Typography tone="neutral">{t('schedules.othersStay')}</Typography>
          <Notice
            tone="warning"
            icon="calendar-outline"
            message={asLines(...showChangeover(preview.after, takenOn, dateOf(opened)))}
          />
        </>
      )}
    </Sheet>
  );
}
