import { roundResult, UNIT_PAIRS } from '@treatment-log/domain';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { BigFigure } from '@/components/BigFigure';
import { VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { StackPage } from '@/components/StackPage';
import { showNumber } from '@/i18n/format';

const FACTORS = {
  lb: showNumber(UNIT_PAIRS.mass.factor),
  inch: showNumber(UNIT_PAIRS.length.factor),
  oz: showNumber(UNIT_PAIRS.volume.factor),
};

export type ToolName = 'concentration' | 'volume' | 'converter' | 'bmi' | 'daysLeft';

interface CalculatorPageProps extends PropsWithChildren {
  tool: ToolName;
  /** Null until every field holds a usable number. */
  results: { value: number; unit: string; note?: string }[] | null;
  /** What makes the results implausible. It stands above them. */
  warning?: string | false;
  /** What the fields are showing. */
  errors: (string | undefined)[];
}

/** A calculator's fields, its live result and its formula. */
export function CalculatorPage({ tool, results, warning, errors, children }: CalculatorPageProps) {
  const { t } = useTranslation();
  return (
    <StackPage title={t(`tools.${tool}.title`)}>
      <Panel>{children}</Panel>
      <Panel heading={t('tools.result')}>
        <VStack aria-live="polite">
          {!!warning && <Notice tone="warning" icon="warning-outline" message={warning} />}
          {results?.map(({ value, unit, note }) => (
            <VStack key={unit} gap="xs">
              <BigFigure value={showNumber(roundResult(value))} unit={unit} />
              {note && <Typography variant="caption">{note}</Typography>}
            </VStack>
          ))}
          {!results && (
            <Typography tone="neutral">
              {t(errors.some(Boolean) ? 'tools.checkFields' : 'tools.fillFields')}
            </Typography>
          )}
        </VStack>
        <Typography variant="caption">{t('tools.note')}</Typography>
      </Panel>
      <Panel heading={t('tools.formula')}>
        <Typography>{t(`tools.${tool}.formula`, FACTORS)}</Typography>
      </Panel>
    </StackPage>
  );
}
