import { z } from 'zod';

import { flag, type Problem } from './problems';

export type DecimalMark = '.' | ',';

const NUMBER = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const COULD_BE_THOUSANDS = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const LONGEST = 40;

/** The one parser for every number that a user types. */
export function parseTypedNumber(typed: string, mark: DecimalMark): number | Problem {
  const text = typed.trim();
  if (text === '') return { code: 'required' };
  if (text.length > LONGEST || !NUMBER.test(text)) return { code: 'notANumber' };

  const value = Number(text.replace(',', '.'));
  const [, whole, typedMark, decimals] = COULD_BE_THOUSANDS.exec(text) ?? [];
  if (whole && (typedMark !== mark || decimals === '000')) {
    const values = { decimal: writeNumber(value, mark), thousands: whole + decimals };
    return { code: 'ambiguousNumber', values };
  }
  return value;
}

const PLAIN_DIGITS = { useGrouping: false, maximumSignificantDigits: 15 };

/** Writes a number with no grouping or exponent, so that the parser reads it back. */
export function writeNumber(value: number, mark: DecimalMark): string {
  const short = String(value);
  const digits =
    short.length > 15 || short.includes('e') ? value.toLocaleString('en-US', PLAIN_DIGITS) : short;
  return digits.replace('.', mark);
}

/** A text field that holds a number. Pipe it into the number's own rules. */
export const typedNumberSchema = (mark: DecimalMark) =>
  z.string().transform((text, context) => {
    const parsed = parseTypedNumber(text, mark);
    if (typeof parsed === 'number') return parsed;
    context.addIssue({ code: 'custom', ...flag(parsed) });
    return z.NEVER;
  });
