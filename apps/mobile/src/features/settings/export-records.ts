import { changeSettings, dateOf, workOutBackup } from '@treatment-log/domain';

import { fileService } from '@/device/files';
import { inSlices } from '@/device/slices';
import { isOutOfRoom, storage } from '@/device/storage';
import { dispatchOrTell } from '@/features/common/feedback';
import { t } from '@/i18n';
import { inTurn, recordsStore } from '@/store/records-store';

async function shareFile(name: string, text: string) {
  try {
    await fileService.share(name, text);
  } catch (error) {
    if (!isOutOfRoom(error)) throw error;
    await inTurn(storage.makeRoom);
    await fileService.share(name, text);
  }
}

function describeLosses() {
  const list = storage.losses().map(({ key, count }) => {
    const kind = t(`backup.kinds.${key}`, { count: count ?? 2 });
    return count === null ? t('storage.someOf', { kind }) : t('backup.counted', { count, kind });
  });
  return list.length > 0 ? t('storage.exportLacks', { list: list.join(', ') }) : null;
}

/** Resolves to what the user must be told, if anything: why it failed, or what the file lacks. */
export async function exportRecords(onProgress: (share: number) => void): Promise<string | null> {
  const now = new Date();
  const [lacks, warning] = [storage.losses().map(({ key }) => key), describeLosses()];
  try {
    const text = await inSlices(
      workOutBackup(recordsStore.getState().records, now, lacks),
      onProgress,
    );
    await shareFile(`treatment-log-${dateOf(now)}.json`, text);
  } catch (error) {
    return t(isOutOfRoom(error) ? 'backup.exportFailed' : 'backup.shareFailed');
  }
  await dispatchOrTell(changeSettings({ lastExportAt: now.toISOString() }));
  return warning;
}
