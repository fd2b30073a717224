import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorLine } from '@/components/ErrorLine';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { Sheet } from '@/components/Sheet';
import { fileService, type PickedFile } from '@/device/files';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { showInstant } from '@/i18n/format';

import { EraseSheet } from './EraseSheet';
import { exportRecords } from './export-records';
import { describeFault } from './fault-words';
import { ImportSheet } from './ImportSheet';
import { WorkMeter } from './WorkMeter';

export function DataSettings() {
  const { t } = useTranslation();
  const today = useToday();
  const { lastExportAt } = useRecords().settings;
  const isExporting = useRef(false);
  const [exported, setExported] = useState<number | null>(null);
  const [picked, setPicked] = useState<PickedFile | null>(null);
  const [trouble, setTrouble] = useState<{ job: 'export' | 'import'; message: string } | null>(
    null,
  );
  const [erasing, setErasing] = useState(false);

  async function exportAll() {
    if (isExporting.current) return;
    isExporting.current = true;
    const message = await exportRecords(setExported);
    isExporting.current = false;
    setExported(null);
    if (message) setTrouble({ job: 'export', message });
  }
  const pick = () =>
    fileService
      .pick()
      .then(setPicked, () =>
        setTrouble({ job: 'import', message: describeFault({ code: 'unreadable' }) }),
      );
  return (
    <>
      <Panel variant="rows" heading={t('settings.data')}>
        <ListRow
          icon="share-outline"
          title={t('backup.export')}
          captions={[
            t('backup.exportCaption'),
            lastExportAt
              ? t('backup.lastExport', { when: showInstant(lastExportAt, today) })
              : t('backup.neverExported'),
          ]}
          onPress={exportAll}
        />
        {exported !== null && <WorkMeter label={t('backup.exporting')} share={exported} />}
        <ListRow
          icon="download-outline"
          title={t('backup.import')}
          captions={[t('backup.importCaption')]}
          onPress={pick}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('settings.erase')}
          captions={[t('settings.eraseCaption')]}
          onPress={() => setErasing(true)}
        />
      </Panel>
      {picked && <ImportSheet picked={picked} onClose={() => setPicked(null)} />}
      {trouble && (
        <Sheet title={t(`backup.${trouble.job}`)} onClose={() => setTrouble(null)}>
          <ErrorLine message={trouble.message} />
        </Sheet>
      )}
      {erasing && <EraseSheet onClose={() => setErasing(false)} />}
    </>
  );
}
