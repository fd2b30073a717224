import type { Accepted, Command } from '@treatment-log/domain';

import { showSnack, type Snack } from '@/components/snackbar-queue';
import { t } from '@/i18n';
import { describeProblem } from '@/i18n/problems';
import { dispatch } from '@/store/records-store';

/** For a change made by one tap, with no form to show a failure in. `done` offers to undo it. */
export async function dispatchOrTell(command: Command, done?: string) {
  const saved = await dispatch(command);
  if (!saved.ok) showSnack({ message: describeProblem(saved.problem) });
  else if (done) offerUndo(done, saved);
}

/** An undo that fails to save is offered again, since it holds the only copy. */
export function offerUndo(
  message: string,
  { undo }: Pick<Accepted, 'undo'>,
  more?: Pick<Snack, 'offer' | 'about'>,
) {
  if (!undo) return;
  const onPress = async () => {
    const saved = await dispatch(undo);
    if (saved.ok) showSnack({ message: t('common.undone') });
    else if (saved.problem.code === 'saveFailed')
      offerUndo(describeProblem(saved.problem), { undo });
    else showSnack({ message: describeProblem(saved.problem) });
  };
  showSnack({ message, action: { title: t('common.undo'), onPress }, ...more });
}
