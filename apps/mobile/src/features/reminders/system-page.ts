import { showSnack } from '@/components/snackbar-queue';
import { t } from '@/i18n';
import { syncReminders } from '@/store/reminders-store';

/** Opens a page of the system's settings, and takes up whatever was changed there. */
export const openSystemPage = (open: () => Promise<void>) =>
  open().then(
    () => syncReminders(),
    () => showSnack({ message: t('reminders.couldNotOpen') }),
  );
