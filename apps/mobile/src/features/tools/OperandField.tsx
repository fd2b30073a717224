import { useTranslation } from 'react-i18next';

import { VStack } from '@/components/Stacks';
import { choicesOf, Segments } from '@/components/fields/Segments';
import { TextBox } from '@/components/fields/TextBox';

import type { Operand } from './use-operand';

interface OperandFieldProps<Unit extends string> {
  label: string;
  operand: Operand<Unit>;
  /** Names the choice of unit, and shows it. */
  unitLabel?: string;
  /** A problem that involves another field. */
  conflict?: string;
}

export function OperandField<Unit extends string>(props: OperandFieldProps<Unit>) {
  const { t } = useTranslation();
  const { label, operand, unitLabel, conflict } = props;
  return (
    <VStack>
      <TextBox
        label={t('common.withUnit', { label, unit: operand.unit })}
        inputMode="decimal"
        value={operand.text}
        error={operand.error ?? conflict}
        onChange={operand.setText}
      />
      {unitLabel && (
        <Segments
          label={unitLabel}
          choices={choicesOf(operand.units)}
          value={operand.unit}
          onChange={operand.setUnit}
        />
      )}
    </VStack>
  );
}
