import { parseCalculatorInput, type OperandParser } from '@treatment-log/domain';
import { useState } from 'react';

import { decimalMark } from '@/i18n/format';
import { describeProblem } from '@/i18n/problems';

/** One number that a calculator works on. It is not wrong until it is typed in. */
export function useOperand(parse: OperandParser = parseCalculatorInput) {
  const [text, setText] = useState<string | null>(null);
  const parsed = parse(text ?? '', decimalMark);
  return {
    text: text ?? '',
    setText,
    value: typeof parsed === 'number' ? parsed : null,
    error: typeof parsed === 'number' || text === null ? undefined : describeProblem(parsed),
  };
}

export type Operand = ReturnType<typeof useOperand>;
