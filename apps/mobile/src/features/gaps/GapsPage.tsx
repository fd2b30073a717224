import { gapsOf } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';

import { UnrecordedList } from './UnrecordedList';

/** The missed doses that Today's line counts. */
export function GapsPage() {
  const { t } = useTranslation();
  const occurrences = gapsOf(useRecords(), useNow());
  return <UnrecordedList canLeave title={t('gaps.title')} occurrences={occurrences} />;
}
