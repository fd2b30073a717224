import type { Backup } from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorLine } from '@/components/ErrorLine';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { showInstant } from '@/i18n/format';

import { exportRecords, pickBackup } from './backup-files';
import { EraseSheet } from './EraseSheet';
import { ImportSheet } from './ImportSheet';

export function DataSettings() {
  const { t } = useTranslation();
  const today = useToday();
  const { lastExportAt } = useRecords().settings;
  const [working, setWorking] = useState<'export' | 'import' | null>(null);
  // A checked file to import, or why the last attempt failed.
  const [result, setResult] = useState<Backup | string | null>(null);
  const [erasing, setErasing] = useState(false);

  async function run(job: 'export' | 'import') {
    if (working === job) return;
    setWorking(job);
    setResult(null);
    setResult(await (job === 'export' ? exportRecords() : pickBackup()));
    setWorking(null);
  }
  const caption = (job: 'export' | 'import') =>
    t(working === job ? 'backup.working' : `backup.${job}Caption`);
  return (
    <>
      <Panel variant="rows" heading={t('settings.data')}>
        <ListRow
          icon="share-outline"
          title={t('backup.export')}
          captions={[
            caption('export'),
            lastExportAt
              ? t('backup.lastExport', { when: showInstant(lastExportAt, today) })
              : t('backup.neverExported'),
          ]}
          onPress={() => run('export')}
        />
        <ListRow
          icon="download-outline"
          title={t('backup.import')}
          captions={[caption('import')]}
          onPress={() => run('import')}
        />
        {typeof result === 'string' && <ErrorLine message={result} />}
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('settings.erase')}
          captions={[t('settings.eraseCaption')]}
          onPress={() => setErasing(true)}
        />
      </Panel>
      {result && typeof result !== 'string' && (
        <ImportSheet backup={result} onClose={() => setResult(null)} />
      )}
      {erasing && <EraseSheet onClose={() => setErasing(false)} />}
    </>
  );
}
