import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { TextBox } from '@/components/fields/TextBox';
import { VStack } from '@/components/Stacks';

import type { Operand } from './use-operand';

interface OperandFieldProps extends PropsWithChildren {
  label: string;
  unit: string;
  operand: Operand;
  /** A problem that involves another field. */
  conflict?: string;
}

/** A calculator's number. Its children are the choice of unit, if there is one. */
export function OperandField({ label, unit, operand, conflict, children }: OperandFieldProps) {
  const { t } = useTranslation();
  return (
    <VStack>
      <TextBox
        label={t('common.withUnit', { label, unit })}
        inputMode="decimal"
        value={operand.text}
        error={operand.error ?? conflict}
        onChange={operand.setText}
      />
      {children}
    </VStack>
  );
}
