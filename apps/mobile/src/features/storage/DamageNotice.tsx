import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { Notice } from '@/components/Notice';
import { showSnack } from '@/components/snackbar-queue';
import { describeProblem } from '@/i18n/problems';
import { dismissDamage } from '@/store/dismiss-damage';
import { recordsStore } from '@/store/records-store';

async function dismiss() {
  const saved = await dismissDamage();
  if (!saved.ok) showSnack({ message: describeProblem(saved.problem) });
}

const forgetFailure = () => recordsStore.setState({ stalled: null });

/** Says why Today may not show everything: records that could not be read, or a save that hangs. */
export function DamageNotice() {
  const { t } = useTranslation();
  const damaged = useStore(
    recordsStore,
    useShallow((state) => state.damaged),
  );
  const stalled = useStore(recordsStore, (state) => state.stalled);
  const kinds = damaged.map((key) => t(`backup.kinds.${key}`, { count: 2 })).join(', ');
  const caution = damaged.includes('doses') ? ` ${t('storage.damagedDoses')}` : '';
  return (
    <>
      {stalled && (
        <Notice
          tone={stalled === 'failed' ? 'danger' : 'warning'}
          icon="hourglass-outline"
          message={t(`storage.stalled.${stalled}`)}
          onDismiss={stalled === 'failed' ? forgetFailure : undefined}
        />
      )}
      {damaged.length > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={`${t('storage.damaged', { kinds })}${caution} ${t('storage.restoreHint')}`}
          action={{ onPress: () => router.navigate('/settings') }}
          onDismiss={dismiss}
        />
      )}
    </>
  );
}
