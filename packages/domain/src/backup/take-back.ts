import { mergeRecords } from './merge-records';
import { accept, type Command } from '../change';
import type { DoseEntry } from '../model/dose';
import { findById, type Collections } from '../model/records';
import { DEFAULT_SETTINGS, type Settings } from '../model/settings';
import { isSame } from '../same';
import { sequence } from '../sequence';
import { withoutIds } from '../sorted';
import { settleStock } from '../supplies/settle-stock';
import { drawOn } from '../supplies/stock-rules';

/** What the user chose while the old settings were lost stays. */
function withOldSettings(ours: Settings, old: Settings): Settings {
  const chosen = Object.entries(ours).filter(
    ([name, value]) => !isSame(value, DEFAULT_SETTINGS[name as keyof Settings]),
  );
  return { ...old, ...Object.fromEntries(chosen) };
}

/** A dose that was recorded again while it was lost has become one entry, but drew twice. */
const giveBack =
  (dose: DoseEntry): Command =>
  ({ doses, supplies, deletions }, context) =>
    findById(doses, dose.id) || findById(deletions, dose.id)
      ? accept({})
      : accept(settleStock(supplies, dose, null, false, context).change);

/** A dose that was taken while its supplies were lost has drawn on none of them. */
const drawLate =
  ({ id }: DoseEntry, returned: Collections['supplies']): Command =>
  ({ doses, supplies }, context) => {
    const dose = findById(doses, id);
    if (!dose) return accept({});
    const owed = supplies.filter(
      (one) => findById(returned, one.id) && !drawOn(one, dose) && one.createdAt < dose.createdAt,
    );
    const { draws, change } = settleStock(owed, null, dose, false, context);
    const replace = [{ ...dose, draws: [...dose.draws, ...draws] }];
    return accept(draws.length > 0 ? { ...change, doses: { replace } } : {});
  };

/**
 * Takes in records that storage had set aside and can read again. With the ledger whole, the merge
 * works stock out anew. Without it, only what the damage itself put wrong can be put right.
 */
export const takeBack =
  (returned: Collections & { settings?: Settings }, ledgerIsWhole: boolean): Command =>
  (ours, context) => {
    const { settings, ...lists } = returned;
    const merge = mergeRecords(lists, { replay: ledgerIsWhole, asOneDevice: true });
    const outcome = merge(ours, context);
    if (!outcome.ok) return outcome;

    const { add = [], remove = [] } = outcome.change.doses ?? {};
    const gaveWay = [...remove, ...withoutIds(withoutIds(lists.doses, add), ours.doses)];
    const undrawn = ours.doses.filter((dose) =>
      lists.supplies.some((one) => one.treatmentId === dose.treatmentId && !drawOn(one, dose)),
    );
    const mends = [...gaveWay.map(giveBack), ...undrawn.map((d) => drawLate(d, lists.supplies))];
    return sequence(
      () => outcome,
      ...(ledgerIsWhole ? [] : mends),
      () => accept(settings ? { settings: withOldSettings(ours.settings, settings) } : {}),
    )(ours, context);
  };
