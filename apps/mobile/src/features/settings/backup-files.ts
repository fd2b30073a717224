import {
  BACKUP_LIMIT_MB,
  changeSettings,
  dateOf,
  readBackup,
  writeBackup,
  type Backup,
  type BackupFault,
  type RecordPlace,
} from '@treatment-log/domain';

import { fileService } from '@/device/files';
import { dispatchOrTell } from '@/features/common/feedback';
import { t } from '@/i18n';
import { describeIssue } from '@/i18n/problems';
import { recordsStore } from '@/store/records-store';

function describePlace(place?: RecordPlace) {
  if (!place) return t('backup.wholeFile');
  const { collection, position, label } = place;
  const kind = t(`backup.kinds.${collection}`, { count: 1 });
  return label
    ? t('backup.labelledPlace', { kind, position, label })
    : t('backup.place', { kind, position });
}

function describeFault(fault: BackupFault): string {
  const place = describePlace('place' in fault ? fault.place : undefined);
  if (fault.code === 'newerVersion')
    return t('backup.faults.newerVersion', { version: fault.version });
  if (fault.code !== 'badField')
    return t(`backup.faults.${fault.code}`, { place, limit: BACKUP_LIMIT_MB });
  const field = fault.issue.path.join('.');
  return field
    ? t('backup.faults.badField', { place, field, issue: describeIssue(fault.issue) })
    : t('backup.faults.badRecord', { place });
}

/** Resolves to a message if it failed. */
export async function exportRecords(): Promise<string | null> {
  const now = new Date();
  try {
    await fileService.share(
      `treatment-log-${dateOf(now)}.json`,
      writeBackup(recordsStore.getState().records, now),
    );
  } catch {
    return t('backup.exportFailed');
  }
  await dispatchOrTell(changeSettings({ lastExportAt: now.toISOString() }));
  return null;
}

/** Resolves to the checked file, to a message if it was refused, or to null if none was picked. */
export async function pickBackup(): Promise<Backup | string | null> {
  const refused = (cause: string) => t('backup.refused', { cause });
  try {
    const file = await fileService.pick();
    if (!file) return null;
    const read =
      file.size > BACKUP_LIMIT_MB * 1_000_000
        ? { code: 'tooLarge' as const }
        : readBackup(await file.text());
    return 'code' in read ? refused(describeFault(read)) : read;
  } catch {
    return refused(t('backup.faults.unreadable'));
  }
}
