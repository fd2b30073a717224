import {
  dateOf,
  mergeRecords,
  previewImport,
  replaceRecords,
  timeOf,
  type Backup,
  type ImportEffect,
} from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { ErrorLine } from '@/components/ErrorLine';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import { useRecords } from '@/hooks/use-records';
import { showSnack } from '@/components/snackbar-queue';
import { useSaving } from '@/hooks/use-saving';
import { showFullDate, showTime } from '@/i18n/format';

const IMPORTS = { merge: mergeRecords, replace: replaceRecords };

interface ImportSheetProps {
  backup: Backup;
  onClose: () => void;
}

export function ImportSheet({ backup: { records, exportedAt }, onClose }: ImportSheetProps) {
  const { t } = useTranslation();
  const ours = useRecords();
  const [effects] = useState(() => previewImport(ours, records, new Date()));
  const { busy, failure, save } = useSaving();
  const describe = (effect: ImportEffect) =>
    (['added', 'changed', 'lost'] as const)
      .filter((kind) => effect[kind].length > 0)
      .map((kind) =>
        t(`backup.effect.${kind}`, {
          list: effect[kind]
            .map(([name, count]) => `${count} ${t(`backup.kinds.${name}`, { count })}`)
            .join(', '),
        }),
      )
      .join('\n');
  function finish() {
    showSnack({ message: t('backup.imported') });
    onClose();
  }

  return (
    <Sheet
      title={t('backup.import')}
      onClose={() => busy || onClose()}
      footer={failure && <ErrorLine message={failure} />}
    >
      <Typography>
        {t('backup.fileDate', {
          date: showFullDate(dateOf(exportedAt)),
          time: showTime(timeOf(exportedAt)),
        })}
      </Typography>
      {(['merge', 'replace'] as const).map((how) => (
        <VStack key={how}>
          <Typography variant="caption">{t(`backup.${how}Hint`)}</Typography>
          <Typography variant="label">{describe(effects[how]) || t('backup.noEffect')}</Typography>
          <PillButton
            title={t(`backup.${how}`)}
            variant={how === 'merge' ? 'filled' : 'outlined'}
            tone={how === 'merge' ? 'accent' : 'danger'}
            disabled={busy}
            onPress={() => save(IMPORTS[how](records), finish)}
          />
        </VStack>
      ))}
    </Sheet>
  );
}
