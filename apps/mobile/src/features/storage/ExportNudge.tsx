import { changeSettings, EXPORT_DUE_DAYS, isExportDue } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/Notice';
import { dispatchOrTell } from '@/features/common/feedback';
import { useToday } from '@/hooks/use-now';
import { recordsStore } from '@/store/records-store';

const dismiss = () =>
  dispatchOrTell(changeSettings({ exportLineDismissedAt: new Date().toISOString() }));

export function ExportNudge() {
  const { t } = useTranslation();
  const today = useToday();
  const due = useStore(recordsStore, ({ records }) => isExportDue(records, today));
  if (!due) return null;
  return (
    <Notice
      icon="share-outline"
      message={t('storage.exportDue', { days: EXPORT_DUE_DAYS })}
      action={{ onPress: () => router.navigate('/settings') }}
      onDismiss={dismiss}
    />
  );
}
