import { showSnack } from '@/components/snackbar-queue';
import { t } from '@/i18n';

/** A press handler for a page of the system's settings, where there is one. */
export const opener = (open: (() => Promise<void>) | null) =>
  open
    ? () => void open().catch(() => showSnack({ message: t('reminders.couldNotOpen') }))
    : undefined;
