import type { Change, Context } from '../change';
import { keepingPlaces } from '../cover/keep-places';
import type { Records } from '../model/records';
import { keepingDraws } from '../supplies/keep-draws';

/** A change to some doses leaves the others with what they cover and what they have drawn. */
export const keepingOthers = (before: Records, change: Change, context: Context) =>
  keepingDraws(before, keepingPlaces(before, change, context), context);
