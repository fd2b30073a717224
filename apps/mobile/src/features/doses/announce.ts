import {
  dateOf,
  findById,
  historyOf,
  movesOnOffer,
  type Accepted,
  type DoseEntry,
  type Records,
} from '@treatment-log/domain';
import { router } from 'expo-router';

import { hideSnacksAbout } from '@/components/snackbar-queue';
import { offerUndo } from '@/features/common/feedback';
import { t } from '@/i18n';
import { recordsStore } from '@/store/records-store';

import { namesOf, showTally } from './dose-words';

function offerToMove(records: Records, { id, treatmentId }: DoseEntry) {
  const treatment = findById(records.treatments, treatmentId);
  const moves = treatment ? movesOnOffer(historyOf(records, treatment), dateOf(new Date())) : [];
  if (!moves.some(({ dose }) => dose.id === id)) return undefined;
  return {
    title: t('schedules.countFrom'),
    onPress: () => router.navigate(`/treatments/${treatmentId}?move=${id}`),
  };
}

/** Confirms a recording with Undo, and warns if it left a supply at zero. */
export function announceRecorded(saved: Accepted) {
  const { records } = recordsStore.getState();
  const { add = [], replace = [] } = saved.change.doses ?? {};
  const doses = add.length > 0 ? add : replace.filter(({ id }) => id === saved.id);
  const [first] = doses;
  // Once a dose is edited, the Undo of its recording would pass for that of the edit.
  if (first && add.length === 0) hideSnacksAbout(first.id);
  if (!first || !saved.undo) return;

  const name = findById(records.treatments, first.treatmentId)?.name ?? '';
  const done =
    doses.length > 1
      ? t('doses.savedMany', { tally: showTally(doses) })
      : t(`doses.saved.${first.status}`, { name });
  const drawnOn = new Set(doses.flatMap(({ draws }) => draws.map(({ supplyId }) => supplyId)));
  const empty = records.supplies.filter((one) => drawnOn.has(one.id) && !one.quantity);
  const warnings = empty.length > 0 ? [t('doses.ranOut', { names: namesOf(empty) })] : [];
  offerUndo([done, ...warnings].join('. '), saved, {
    about: doses.map(({ id }) => id),
    offer: doses.length === 1 ? offerToMove(records, first) : undefined,
  });
}
