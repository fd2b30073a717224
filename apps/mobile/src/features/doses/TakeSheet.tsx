import {
  assignDose,
  closeDoseTo,
  recordOccurrence,
  type Accepted,
  type Occurrence,
} from '@treatment-log/domain';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/FormSheet';
import { Notice } from '@/components/Notice';
import { StockWarnings } from '@/features/supplies/StockWarnings';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useNow, useToday } from '@/hooks/use-now';
import { useSnapshot } from '@/hooks/use-records';

import { announceRecorded } from './announce';
import {
  doseFormSchema,
  doseValuesFrom,
  typedAmount,
  type CheckedDose,
  type DoseValues,
} from './dose-values';
import { showCloseDose } from './dose-words';
import { DoseDetailFields } from './DoseDetailFields';
import { OccurrenceFacts } from './OccurrenceFacts';
import { chosenTime, rivalsOf, targetsOf, timeChoiceFor, timeSoFar } from './time-choice';
import { TimeChoiceField } from './TimeChoiceField';

interface TakeSheetProps {
  occurrence: Occurrence;
  /** What the user had already typed for this dose. */
  typed?: Partial<DoseValues>;
  onSaved?: () => void;
  onClose: () => void;
}

const valuesFor = ({ treatment, amount, unit }: Occurrence) =>
  doseValuesFrom({ treatmentId: treatment.id, amount, unit });

/** The confirm sheet. */
export function TakeSheet({ occurrence, typed, onSaved, onClose }: TakeSheetProps) {
  const { t } = useTranslation();
  const [now, today] = [useNow(), useToday()];
  const { records, opened } = useSnapshot();
  const { treatment } = occurrence;
  const start = { ...valuesFor(occurrence), time: timeChoiceFor(occurrence, opened), ...typed };
  const rivalsFor = ({ time }: DoseValues) =>
    rivalsOf(records, [occurrence], time, start.time, now);
  const form = useCheckedForm<DoseValues, CheckedDose>(start, (current) =>
    doseFormSchema({ treatments: [treatment], asksWhich: rivalsFor(current).some(Boolean) }),
  );
  const { control, values, output } = form;
  const rivals = rivalsFor(values);
  const [target = occurrence] = targetsOf([occurrence], rivals, values.time);

  // The other dose may lie in another step.
  const followTarget = useEffectEvent(() => {
    const { amount, unit } = valuesFor(target);
    if (typed?.amount || form.getFieldState('amount').isDirty || amount === values.amount) return;
    form.resetField('amount', { defaultValue: amount });
    form.setValue('unit', unit);
  });
  useEffect(() => followTarget(), [target.key]);

  const record = (input: CheckedDose) =>
    recordOccurrence(target, { ...input, at: chosenTime(input.time, target) });
  function confirm(saved: Accepted) {
    announceRecorded(saved);
    onSaved?.();
  }
  const close = closeDoseTo(records, target, timeSoFar(values.time, target, now));
  const dose = typedAmount(values);
  return (
    <FormSheet
      title={treatment.name}
      status={form.status}
      saveTitle={close ? t('doses.saveAnother') : undefined}
      onSave={form.handleSubmit((input) => form.save(record(input), confirm))}
      onClose={onClose}
    >
      <OccurrenceFacts occurrence={target} records={records} />
      {close && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={showCloseDose(close, today)}
          action={
            close.oneOff
              ? {
                  title: t('doses.thatWasThis'),
                  onPress: () => form.save(assignDose(close.id, target), confirm),
                }
              : undefined
          }
        />
      )}
      <StockWarnings doses={dose ? [{ treatmentId: treatment.id, ...dose }] : []} />
      <TimeChoiceField control={control} name="time" scheduled={occurrence} rival={rivals[0]} />
      <DoseDetailFields
        control={control}
        values={values}
        treatment={treatment}
        despiteCount={output && record({ ...output, despiteCount: true })}
      />
    </FormSheet>
  );
}
