import { impliedRate, isSameUnit, usualDose } from '@treatment-log/domain';
import { useState } from 'react';

import type { SupplyContext, SupplyValues } from './supply-values';

/** The fields that mean nothing in another unit. */
function figuresOf({ quantity, perDoseUse, forAmount, forUnit, lowThreshold }: SupplyValues) {
  return { quantity, perDoseUse, forAmount, forUnit, lowThreshold };
}

function freshFigures(unit: string, { history, today }: SupplyContext) {
  const isImplied =
    !history || impliedRate(unit, history.treatment, usualDose(history, today)).perAmount;
  // A use that the treatment's entries do not imply has to be typed.
  const perDoseUse = isImplied ? null : '';
  return { quantity: '', perDoseUse, forAmount: null, forUnit: '', lowThreshold: null };
}

/**
 * Gives the fields that go with a unit just entered. A stored supply's figures start over in a new
 * unit. Each unit's come back with it, since correcting one letter passes through other units.
 */
export function useUnitChange(values: SupplyValues, context: SupplyContext) {
  const [earlier, setEarlier] = useState<SupplyValues[]>([]);
  return (unit: string): Partial<SupplyValues> => {
    if (!context.stored) return { unit };
    const latestFirst = [{ ...values }, ...earlier];
    setEarlier(latestFirst);
    const entered = latestFirst.find((one) => isSameUnit(one.unit, unit));
    return { unit, ...(entered ? figuresOf(entered) : freshFigures(unit, context)) };
  };
}
