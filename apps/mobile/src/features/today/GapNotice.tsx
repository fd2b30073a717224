import { gapsOf, shiftDate, type Records } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useToday } from '@/hooks/use-now';
import { showDate } from '@/i18n/format';

interface GapNoticeProps {
  records: Records;
  now: Date;
}

export function GapNotice({ records, now }: GapNoticeProps) {
  const { t } = useTranslation();
  const today = useToday();
  const gaps = gapsOf(records, now);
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
