import { findOccurrence } from '@treatment-log/domain';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { showSnack } from '@/components/snackbar-queue';
import { SkipSheet } from '@/features/doses/SkipSheet';
import { TakeManySheet } from '@/features/doses/TakeManySheet';
import { TakeSheet } from '@/features/doses/TakeSheet';
import { useSnapshot } from '@/hooks/use-records';
import { describeProblem } from '@/i18n/problems';

import { todayView, type RecordRequest } from './show-today';

const close = () => todayView.setState({ request: null });

function RequestedSheet({ how, refs }: RecordRequest) {
  const { records } = useSnapshot();
  const found = refs.flatMap((ref) => findOccurrence(records, ref) ?? []);
  const [first, ...others] = found.filter(({ dose }) => !dose);
  const refusal = !first && (found.length > 0 ? 'alreadyLogged' : 'notScheduled');
  useEffect(() => {
    if (!refusal) return;
    showSnack({ message: describeProblem({ code: refusal }) });
    close();
  }, [refusal]);

  if (!first) return null;
  if (how === 'skip') return <SkipSheet occurrences={[first, ...others]} onClose={close} />;
  if (others.length > 0) return <TakeManySheet occurrences={[first, ...others]} onClose={close} />;
  return <TakeSheet occurrence={first} onClose={close} />;
}

/** The sheet that a row, a time or a reminder has asked for. */
export function RecordSheets() {
  const request = useStore(todayView, (view) => view.request);
  // Asked for while Today was covered, it must start from the records as they are when it shows.
  return useIsFocused() && request && <RequestedSheet key={request.id} {...request} />;
}
