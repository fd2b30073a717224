import type { z } from 'zod';

export type ProblemCode =
  | 'required'
  | 'invalid'
  | 'inconsistent'
  | 'notANumber'
  | 'notWhole'
  | 'ambiguousNumber'
  | 'aboveZero'
  | 'outOfRange'
  | 'systolicNotHigher'
  | 'implausibleYear'
  | 'repeatedTime'
  | 'noWeekday'
  | 'endBeforeStart'
  | 'halfWeek'
  | 'stepOutOfOrder'
  | 'cannotMove'
  | 'futureTime'
  | 'futureDate'
  | 'tooLongAgo'
  | 'tooEarly'
  | 'alreadyLogged'
  | 'notScheduled'
  | 'notFound'
  | 'tooMuchStock';

/** Why some input was refused. The app words it; `values` fill the gaps in those words. */
export interface Problem {
  code: ProblemCode;
  values?: Record<string, string | number>;
}

export interface Refusal {
  ok: false;
  problem: Problem;
  field?: string;
}

export const refuse = (code: ProblemCode, field?: string): Refusal => ({
  ok: false,
  problem: { code },
  field,
});

/** Options for a zod refinement, so that its issue carries a problem. */
export const flag = (problem: Problem, field?: string) => ({
  params: problem,
  path: field ? [field] : [],
});

/** Turns a rule that returns a problem into a zod refinement. */
export const checkWith =
  <Value>(rule: (value: Value) => Problem | null) =>
  (value: Value, context: z.RefinementCtx) => {
    const problem = rule(value);
    if (problem) context.addIssue({ code: 'custom', ...flag(problem) });
  };

export function refuseInvalid(error: z.ZodError): Refusal {
  const issue = error.issues[0];
  const problem = issue?.code === 'custom' ? (issue.params as Problem) : null;
  return { ok: false, problem: problem ?? { code: 'invalid' }, field: issue?.path[0]?.toString() };
}
