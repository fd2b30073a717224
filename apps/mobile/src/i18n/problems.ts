import type { Problem, ShownUnit } from '@treatment-log/domain';
import type { z } from 'zod';

import { t } from '.';
import { showNumber } from './format';

export interface SaveProblem {
  code: 'saveFailed';
  cause: 'full' | 'takenOver' | 'notLoaded' | 'storage' | 'app';
}

export function describeProblem(problem: Problem | SaveProblem) {
  if (problem.code === 'saveFailed') {
    return t('storage.saveFailed', { cause: t(`storage.causes.${problem.cause}`) });
  }
  const { code, values = {} } = problem;
  const shown = (name: string) => {
    const value = values[name] ?? '';
    return typeof value === 'number' ? showNumber(value) : value;
  };
  const unit = values.unit && values.unit !== 'score' ? t(`units.${values.unit as ShownUnit}`) : '';
  return t(`problems.${code}`, {
    min: shown('min'),
    max: `${shown('max')} ${unit}`.trim(),
    decimal: shown('decimal'),
    thousands: shown('thousands'),
  });
}

/** Words for any failed rule of a schema, in a form or in an imported file. */
export function describeIssue(issue: z.core.$ZodRawIssue | z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'custom':
      return describeProblem(issue.params as Problem);
    case 'too_big': {
      const max = showNumber(Number(issue.maximum));
      return t(issue.origin === 'string' ? 'problems.tooLong' : 'problems.tooBig', { max });
    }
    case 'too_small':
      if (issue.origin !== 'number') return t('problems.required');
      if (!issue.inclusive) return t('problems.aboveZero');
      return t('problems.tooSmall', { min: showNumber(Number(issue.minimum)) });
    case 'invalid_type':
      return t(issue.expected === 'int' ? 'problems.notWhole' : 'problems.wrongType');
    case 'invalid_value':
      return t('problems.notAChoice');
    case 'invalid_format':
      return t(issue.format === 'time' ? 'problems.notATime' : 'problems.notADate');
    default:
      return t('problems.invalid');
  }
}
