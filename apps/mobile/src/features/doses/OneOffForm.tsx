import {
  findById,
  instantOnClock,
  occurrenceToOffer,
  oneOffAmount,
  oneOffTime,
  recordOneOff,
  wallClockSchema,
  type LocalDate,
  type Occurrence,
} from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPage } from '@/components/form/FormPage';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { StackPage } from '@/components/StackPage';
import { NoTreatments } from '@/features/common/NoTreatments';
import { StockWarnings } from '@/features/supplies/StockWarnings';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useNow, useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { showDayTime } from '@/i18n/format';

import { announceRecorded } from './announce';
import {
  doseFormSchema,
  doseValuesFrom,
  typedAmount,
  type CheckedDose,
  type DoseValues,
} from './dose-values';
import { DoseDetailFields } from './DoseDetailFields';
import { TakeSheet } from './TakeSheet';
import { timeChoiceAt } from './time-choice';
import { TimeChoiceField } from './TimeChoiceField';
import { TreatmentField } from './TreatmentField';

interface OneOffFormProps {
  /** The treatment, if the user has already chosen it. */
  treatmentId?: string;
  /** The day that Today was showing. */
  date?: LocalDate;
}

export function OneOffForm({ treatmentId, date }: OneOffFormProps) {
  const { t } = useTranslation();
  const [now, today] = [useNow(), useToday()];
  const records = useRecords();
  const [offered, setOffered] = useState<Occurrence | null>(null);
  const [unitPicked, setUnitPicked] = useState(false);
  const treatments = records.treatments.filter(({ id, status }) =>
    treatmentId ? id === treatmentId : status !== 'archived',
  );

  function usualFor(id: string | undefined) {
    const treatment = findById(treatments, id);
    const { amount, unit } = treatment ? oneOffAmount(records, treatment) : {};
    return doseValuesFrom({ treatmentId: treatment?.id, amount: amount ?? undefined, unit });
  }
  const form = useCheckedForm<DoseValues, CheckedDose>(
    {
      ...usualFor(treatments.length === 1 ? treatments[0]?.id : undefined),
      time: timeChoiceAt(oneOffTime(date, now)),
    },
    (current) => doseFormSchema({ treatments: [findById(treatments, current.treatmentId)] }),
  );
  const { control, values, output, setValue } = form;
  const { time, site, note, amount, unit } = values;
  const treatment = findById(treatments, values.treatmentId);
  const usual = usualFor(values.treatmentId);
  const amountIsOwn = amount !== usual.amount;

  function follow(id: string) {
    const next = usualFor(id);
    if (!unitPicked) setValue('unit', next.unit);
    // The latest amount means nothing in another unit.
    if (!amountIsOwn) setValue('amount', !unitPicked || next.unit === unit ? next.amount : '');
  }
  const record = (input: CheckedDose) =>
    recordOneOff(input.treatmentId, { ...input, at: input.time.clock });
  const clock = wallClockSchema.safeParse(time.clock).data;
  const offer =
    treatment && occurrenceToOffer(records, treatment, clock ? instantOnClock(clock) : now, now);
  const dose = typedAmount(values);

  if (treatments.length === 0) {
    return (
      <StackPage title={t('doses.newTitle')}>
        <NoTreatments />
      </StackPage>
    );
  }
  return (
    <FormPage
      title={t('doses.newTitle')}
      status={form.status}
      onSave={form.handleSubmit((input) => form.save(record(input), announceRecorded))}
    >
      <Panel>
        <TreatmentField control={control} treatments={treatments} onPicked={follow} />
        <TimeChoiceField control={control} name="time" />
        {offer && (
          <Notice
            message={t('doses.offer', { when: showDayTime(offer, today) })}
            action={{ title: t('doses.offerAction'), onPress: () => setOffered(offer) }}
          />
        )}
        <StockWarnings doses={dose && treatment ? [{ treatmentId: treatment.id, ...dose }] : []} />
        <DoseDetailFields
          control={control}
          values={values}
          treatment={treatment}
          full={{ onUnitPicked: () => setUnitPicked(true) }}
          despiteCount={output && record({ ...output, despiteCount: true })}
        />
      </Panel>
      {offered && (
        <TakeSheet
          occurrence={offered}
          typed={{ time, site, note, ...((amountIsOwn || unitPicked) && { amount, unit }) }}
          onSaved={form.finish}
          onClose={() => setOffered(null)}
        />
      )}
    </FormPage>
  );
}
