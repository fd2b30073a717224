import {
  findById,
  instantOnClock,
  occurrenceToOffer,
  oneOffAmount,
  oneOffTime,
  recordOneOff,
  wallClockOf,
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
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useNow, useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { showDayTime } from '@/i18n/format';

import { announceRecorded } from './announce';
import { doseFormSchema, doseValuesFrom, type CheckedDose, type DoseValues } from './dose-values';
import { DoseDetailFields } from './DoseDetailFields';
import { DoseStockWarnings } from './DoseStockWarnings';
import { TakeSheet } from './TakeSheet';
import { clockIn, timeChoiceAt, type TimeChoice } from './time-choice';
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
  // What the user has not entered themself follows the treatment, or the dose on offer.
  const [entered, setEntered] = useState({
    time: false,
    timeOfDay: false,
    amount: false,
    unit: false,
  });
  const noting = (field: keyof typeof entered) => () => setEntered({ ...entered, [field]: true });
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

  function follow(id: string) {
    const next = usualFor(id);
    if (!entered.unit) setValue('unit', next.unit);
    // The latest amount means nothing in another unit.
    if (!entered.amount) setValue('amount', !entered.unit || next.unit === unit ? next.amount : '');
  }
  const record = (input: CheckedDose) =>
    recordOneOff(input.treatmentId, { ...input, at: input.time.clock });
  const clock = clockIn(time);
  const at = clock ? instantOnClock(clock) : now;
  const offer =
    treatment && occurrenceToOffer(records, treatment, at, now, { dateOnly: !entered.timeOfDay });
  function noteTime(choice: TimeChoice) {
    const changed = choice.clock?.time !== (time.clock ?? wallClockOf(now)).time;
    setEntered({ ...entered, time: true, timeOfDay: entered.timeOfDay || changed });
  }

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
        <TimeChoiceField control={control} name="time" onInput={noteTime} />
        {offer && (
          <Notice
            message={t('doses.offer', { when: showDayTime(offer, today) })}
            action={{ title: t('doses.offerAction'), onPress: () => setOffered(offer) }}
          />
        )}
        <DoseStockWarnings values={values} />
        <DoseDetailFields
          control={control}
          values={values}
          treatment={treatment}
          onPage
          onAmountInput={noting('amount')}
          onUnitInput={noting('unit')}
          saveDespiteCount={output && record({ ...output, despiteCount: true })}
        />
      </Panel>
      {offered && (
        <TakeSheet
          occurrence={offered}
          typed={{
            ...(entered.time && { time }),
            site,
            note,
            ...((entered.amount || entered.unit) && { amount, unit }),
          }}
          onSaved={form.finish}
          onClose={() => setOffered(null)}
        />
      )}
    </FormPage>
  );
}
