import {
  assignDose,
  closeDoseTo,
  recordOccurrence,
  type Accepted,
  type Occurrence,
} from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/FormSheet';
import { Notice } from '@/components/Notice';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useNow } from '@/hooks/use-now';
import { useSnapshot } from '@/hooks/use-records';

import { announceRecorded } from './announce';
import { CloseDoseNotice } from './CloseDoseNotice';
import { doseFormSchema, doseValuesFrom, type CheckedDose, type DoseValues } from './dose-values';
import { showNearerDose } from './dose-words';
import { DoseDetailFields } from './DoseDetailFields';
import { DoseStockWarnings } from './DoseStockWarnings';
import { OccurrenceFacts } from './OccurrenceFacts';
import { chosenTime, dosesMeant, timeSoFar, type TimeChoice } from './time-choice';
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
  const now = useNow();
  const { records } = useSnapshot();
  const { treatment } = occurrence;
  const [amountTyped, setAmountTyped] = useState(typed?.amount !== undefined);
  function meantBy(choice: TimeChoice) {
    const { rival, meant } = dosesMeant(records, [occurrence], choice, typed?.time?.clock, now);
    return { rival, target: meant[0] ?? occurrence };
  }
  const form = useCheckedForm<DoseValues, CheckedDose>(
    { ...valuesFor(occurrence), ...typed },
    ({ time }) =>
      doseFormSchema({ treatments: [treatment], scheduled: occurrence, ...meantBy(time) }),
  );
  const { control, values, output, setValue } = form;
  const { rival, target } = meantBy(values.time);

  // The other day's dose may lie in another step.
  function followTarget(choice: TimeChoice) {
    if (amountTyped) return;
    const { amount, unit } = valuesFor(meantBy(choice).target);
    setValue('amount', amount);
    setValue('unit', unit);
  }
  const record = (input: CheckedDose) =>
    recordOccurrence(target, { ...input, at: chosenTime(input.time, target) });
  function confirm(saved: Accepted) {
    announceRecorded(saved);
    onSaved?.();
  }
  const at = timeSoFar(values.time, target, now);
  const closeDose = closeDoseTo(records, target, at);
  const nearer = !rival && showNearerDose(records, target, at, now);
  const remarks = { site: values.site.trim() || null, note: values.note };
  return (
    <FormSheet
      title={treatment.name}
      status={form.status}
      saveTitle={closeDose ? t('doses.saveAnother') : undefined}
      onSave={form.handleSubmit((input) => form.save(record(input), confirm))}
      onClose={onClose}
    >
      <OccurrenceFacts occurrence={target} records={records} />
      {closeDose && (
        <CloseDoseNotice
          dose={closeDose}
          onSame={() => form.save(assignDose(closeDose.id, target, remarks), confirm)}
        />
      )}
      {nearer && <Notice tone="warning" icon="alert-circle-outline" message={nearer} />}
      <DoseStockWarnings values={values} />
      <TimeChoiceField
        control={control}
        name="time"
        scheduled={occurrence}
        rival={rival}
        onInput={followTarget}
      />
      <DoseDetailFields
        control={control}
        values={values}
        treatment={treatment}
        onAmountInput={() => setAmountTyped(true)}
        saveDespiteCount={output && record({ ...output, despiteCount: true })}
      />
    </FormSheet>
  );
}
