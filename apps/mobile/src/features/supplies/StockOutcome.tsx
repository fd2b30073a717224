import {
  findById,
  offeredThreshold,
  sequence,
  takeOfferedThreshold,
  tryOut,
  type Command,
  type SupplyItem,
} from '@treatment-log/domain';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { BigFigure } from '@/components/BigFigure';
import { choicesOf } from '@/components/fields/Segments';
import { TickBox } from '@/components/fields/TickBox';
import { FormChoice } from '@/components/form/FormChoice';
import type { Binding } from '@/components/form/use-binding';
import { HStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { choiceField } from '@/hooks/field-schemas';
import { useNow, useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';

import { readable, showQuantity, showStock, showStockUnit } from './supply-words';

const ANSWERS = ['yes', 'no'] as const;

/** Whether the doses that fell short came out of the new stock. Nothing is presumed. */
export const shortfallField = (isAsked: boolean) =>
  (isAsked ? choiceField(ANSWERS) : z.string()).transform((answer) => answer === 'yes');

/** Adds to a change of stock the threshold that its sheet offered, unless that was declined. */
export const withThreshold = (command: Command, { id }: SupplyItem, warns: boolean) =>
  warns ? sequence(command, takeOfferedThreshold(id)) : command;

interface StockOutcomeProps<Values extends FieldValues, Output> extends Binding<
  Values,
  string,
  Output
> {
  supply: SupplyItem;
  /** How many doses found too little stock. With none, nothing is asked. */
  shortDoses: number;
  answer: string;
  /** What Save would do. Missing until the quantity is valid. */
  commandFor?: (coversShortfall: boolean) => Command;
  /** Whether a supply with no low threshold is to get the usual one. */
  warns: boolean;
  onWarns: (warns: boolean) => void;
}

/** The quantity before and after a change, with the question on which that can depend. */
export function StockOutcome<Values extends FieldValues, Output>(
  props: StockOutcomeProps<Values, Output>,
) {
  const { supply, shortDoses, answer, commandFor } = props;
  const { t } = useTranslation();
  const records = useRecords();
  const now = useNow();
  const today = useToday();

  function quantityAfter(given: string) {
    const outcome = commandFor && tryOut(records, commandFor(given === 'yes'), now);
    return findById(outcome?.change.supplies?.replace ?? [], supply.id)?.quantity;
  }
  function labelOf(given: (typeof ANSWERS)[number]) {
    const [word, left] = [t(`supplies.answers.${given}`), quantityAfter(given)];
    if (left === undefined) return word;
    return t('supplies.answerLeaves', { answer: word, quantity: showStock(left, supply) });
  }
  const figures = {
    before: supply.quantity,
    after: shortDoses > 0 && answer === '' ? undefined : quantityAfter(answer),
  };
  const threshold = offeredThreshold(records, { ...supply, quantity: figures.after ?? 0 }, today);

  return (
    <>
      {shortDoses > 0 && (
        <FormChoice
          control={props.control}
          name={props.name}
          label={t('supplies.shortfall', { count: shortDoses })}
          columns={2}
          choices={choicesOf(ANSWERS, labelOf)}
        />
      )}
      <HStack>
        {(['before', 'after'] as const).map((when) => {
          const quantity = figures[when];
          return (
            <View key={when} accessible style={styles.figure}>
              <Typography variant="caption">{t(`supplies.${when}`)}</Typography>
              <BigFigure
                variant="heading"
                value={quantity === undefined ? t('supplies.unknownYet') : showQuantity(quantity)}
                unit={quantity === undefined ? '' : showStockUnit(readable(quantity), supply)}
              />
            </View>
          );
        })}
      </HStack>
      {threshold > 0 && (
        <TickBox
          label={t('supplies.warnAt', { quantity: showStock(threshold, supply) })}
          hint={t('supplies.warnAtHint')}
          value={props.warns}
          onChange={props.onWarns}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ figure: { flexBasis: 120, flexGrow: 1 } });
