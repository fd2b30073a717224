import { BACKUP_LIMIT_MB, type BackupFault, type RecordPlace } from '@treatment-log/domain';

import { t } from '@/i18n';
import { showFullDate, spoken } from '@/i18n/format';
import { describeIssue } from '@/i18n/problems';

export type FileFault = BackupFault | { code: 'unreadable' };

function describePlace(place?: RecordPlace) {
  if (!place) return t('backup.wholeFile');
  const { collection, position, name, date } = place;
  const kind = t(`backup.kinds.${collection}`, { count: 1 });
  const clues = spoken(name, date && showFullDate(date));
  return t(clues ? 'backup.namedPlace' : 'backup.place', { kind, position, clues });
}

function describeCause(fault: FileFault): string {
  const place = describePlace('place' in fault ? fault.place : undefined);
  if (fault.code === 'newerVersion')
    return t('backup.faults.newerVersion', { version: fault.version });
  if (fault.code !== 'badField')
    return t(`backup.faults.${fault.code}`, { place, limit: BACKUP_LIMIT_MB });

  const field = fault.issue.path.join('.');
  if (!field) return t('backup.faults.badRecord', { place });
  const isInstant = fault.issue.code === 'invalid_format' && fault.issue.format === 'datetime';
  const issue = isInstant ? t('backup.faults.notAnInstant') : describeIssue(fault.issue);
  return t('backup.faults.badField', { place, field, issue });
}

export const describeFault = (fault: FileFault) =>
  t('backup.refused', { cause: describeCause(fault) });
