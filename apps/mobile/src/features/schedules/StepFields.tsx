import { dateSchema, LIMITS, type LocalDate } from '@treatment-log/domain';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { choicesOf } from '@/components/fields/Segments';
import { FormChoice } from '@/components/form/FormChoice';
import { FormDate } from '@/components/form/FormDate';
import { FormText } from '@/components/form/FormText';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { RoundButton } from '@/components/RoundButton';
import { HStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { dotted, showDate } from '@/i18n/format';

import { AmountsFields } from './AmountsFields';
import type { ScheduleControl, ScheduleValues } from './schedule-values';
import { datesOfSteps, STEP_STARTS } from './step-values';

interface StepFieldsProps {
  control: ScheduleControl;
  values: ScheduleValues;
  countFrom: LocalDate;
}

/** Later amounts. The schedule's own amount is step 1. */
export function StepFields({ control, values, countFrom }: StepFieldsProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });
  const [adding, setAdding] = useState(false);
  const { steps, amounts, pattern, endDate } = values;
  const dates = datesOfSteps(steps, countFrom);

  function add() {
    const usual = pattern === 'daily' ? 'days' : 'weeks';
    const by = steps.findLast((step) => step.by !== 'date')?.by ?? usual;
    setAdding(true);
    append({ by, after: '', from: '', amounts: amounts.map(() => '') }, { shouldFocus: false });
  }
  function hintFor(place: number) {
    const [before, date] = [dateSchema.safeParse(countFrom).data, ...dates].slice(place);
    if (date && endDate && date > endDate) return t('schedules.stepAfterEnd');
    if (steps[place]?.by === 'date' || !before) return undefined;
    const counted = t('schedules.countedFrom', { date: showDate(before) });
    return dotted(date && t('schedules.stepBegins', { date: showDate(date) }), counted);
  }
  return (
    <>
      {fields.map(({ id }, place) => {
        const number = place + 2;
        const by = steps[place]?.by ?? 'date';
        const field = {
          control,
          label: t(`schedules.stepField.${by}`, { number }),
          hint: hintFor(place),
        };
        return (
          <Panel key={id}>
            <HStack style={styles.header}>
              <Typography role="heading" variant="strong">
                {t('schedules.step', { number })}
              </Typography>
              <RoundButton
                icon="close"
                variant="field"
                label={t('schedules.removeStep', { number })}
                onPress={() => remove(place)}
              />
            </HStack>
            <AmountsFields control={control} values={values} step={place} autoFocus={adding} />
            <FormChoice
              control={control}
              name={`steps.${place}.by`}
              label={t('schedules.stepStart', { number })}
              choices={choicesOf(STEP_STARTS, (start) => t(`schedules.stepStarts.${start}`))}
            />
            {by === 'date' ? (
              <FormDate {...field} name={`steps.${place}.from`} />
            ) : (
              <FormText {...field} name={`steps.${place}.after`} inputMode="numeric" />
            )}
          </Panel>
        );
      })}
      {fields.length < LIMITS.steps && (
        <PillButton
          variant="text"
          icon="add"
          title={t('schedules.addStep')}
          about={t('schedules.addStepHint')}
          onPress={add}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'space-between' } });
