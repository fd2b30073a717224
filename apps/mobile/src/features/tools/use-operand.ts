import { parseCalculatorInput } from '@treatment-log/domain';
import { useState } from 'react';

import { decimalMark } from '@/i18n/format';
import { describeProblem } from '@/i18n/problems';

/** One number that a calculator works on, with its unit. It is not wrong until it is typed in. */
export function useOperand<const Unit extends string>(
  units: readonly [Unit, ...Unit[]],
  first = units[0],
) {
  const [text, setText] = useState<string | null>(null);
  const [unit, setUnit] = useState<Unit>(first);
  const parsed = parseCalculatorInput(text ?? '', decimalMark);
  return {
    text: text ?? '',
    setText,
    units,
    unit,
    setUnit,
    value: typeof parsed === 'number' ? parsed : null,
    error: typeof parsed === 'number' || text === null ? undefined : describeProblem(parsed),
  };
}

export type Operand<Unit extends string> = ReturnType<typeof useOperand<Unit>>;
