import {
  acknowledgeEnd,
  changeSettings,
  coursesJustEnded,
  historiesOf,
  wantsSchedule,
  type Records,
} from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { dispatchOrTell } from '@/features/common/feedback';
import { namesOf } from '@/features/doses/dose-words';
import { ReminderNote } from '@/features/settings/ReminderNote';
import { ExportNudge } from '@/features/storage/ExportNudge';
import { useToday, useZone } from '@/hooks/use-now';

interface TodayNoticesProps {
  records: Records;
}

/** What can wait. It stands below the doses, so that it never pushes a due one out of view. */
export function TodayNotices({ records }: TodayNoticesProps) {
  const { t } = useTranslation();
  const today = useToday();
  const zone = useZone();
  const paused = records.treatments.filter(({ status }) => status === 'paused');
  return (
    <>
      {records.settings.knownZone !== zone && (
        <Notice
          icon="globe-outline"
          message={t('today.zoneChanged')}
          onDismiss={() => dispatchOrTell(changeSettings({ knownZone: zone }))}
        />
      )}
      {coursesJustEnded(records, today).map(({ treatment, schedule }) => (
        <Notice
          key={schedule.id}
          icon="flag-outline"
          message={t('today.courseEnded', { name: treatment.name })}
          onDismiss={() => dispatchOrTell(acknowledgeEnd(schedule.id))}
        />
      ))}
      {historiesOf(records)
        .filter(wantsSchedule)
        .map(({ treatment: { id, name } }) => (
          <Notice
            key={id}
            message={t('today.noSchedule', { name })}
            action={{
              title: t('schedules.add'),
              onPress: () => router.navigate(`/schedules/new?treatmentId=${id}`),
            }}
          />
        ))}
      {paused.length > 0 && (
        <Notice
          icon="pause-outline"
          message={t('today.paused', { names: namesOf(paused) })}
          action={{ onPress: () => router.navigate('/treatments') }}
        />
      )}
      <ReminderNote />
      <ExportNudge />
    </>
  );
}
