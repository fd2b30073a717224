import { shiftDate, type Occurrence } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useToday } from '@/hooks/use-now';
import { showDate } from '@/i18n/format';

interface GapNoticeProps {
  gaps: Occurrence[];
}

export function GapNotice({ gaps }: GapNoticeProps) {
  const { t } = useTranslation();
  const today = useToday();
  const since = gaps[0]?.date;
  if (!since) return null;
  const words = since === shiftDate(today, -1) ? 'gaps.sinceYesterday' : 'gaps.since';
  return (
    <Notice
      icon="calendar-outline"
      message={t(words, { count: gaps.length, date: showDate(since) })}
      action={{ onPress: () => router.navigate('/doses/gaps') }}
    />
  );
}
