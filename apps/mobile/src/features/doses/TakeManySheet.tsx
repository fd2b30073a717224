import {
  amountBefore,
  asScheduled,
  closeDoseTo,
  historyOf,
  recordMany,
  type Occurrence,
} from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TickBox } from '@/components/fields/TickBox';
import { FormSheet } from '@/components/form/FormSheet';
import { Typography } from '@/components/Typography';
import { StockWarnings } from '@/features/supplies/StockWarnings';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useNow, useToday } from '@/hooks/use-now';
import { useSnapshot } from '@/hooks/use-records';
import { showAmount, showDayTime } from '@/i18n/format';

import { announceRecorded } from './announce';
import { CountOverride } from './CountOverride';
import { showCloseDose, showNearerDose, showNextScheduled } from './dose-words';
import { DoseTicks } from './DoseTicks';
import {
  chosenTime,
  dosesMeant,
  NO_TIME_CHOSEN,
  timeChoiceField,
  timeSoFar,
  type TimeChoice,
} from './time-choice';
import { TimeChoiceField } from './TimeChoiceField';

interface TakeManySheetProps {
  occurrences: [Occurrence, ...Occurrence[]];
  onClose: () => void;
}

const choicesSchema = z.object({
  /** Null until the user touches it. Till then a dose is ticked unless it is close to another. */
  ticks: z.array(z.boolean().nullable()),
  skipRest: z.boolean(),
  despiteCount: z.boolean(),
});

/** "Record all": the doses of one time, at their scheduled amounts. */
export function TakeManySheet({ occurrences, onClose }: TakeManySheetProps) {
  const { t } = useTranslation();
  const [now, today] = [useNow(), useToday()];
  const { records } = useSnapshot();
  const [first] = occurrences;
  const meantBy = (choice: TimeChoice) => dosesMeant(records, occurrences, choice, null, now);
  const treatments = occurrences.map(({ treatment }) => treatment);
  const ticks = occurrences.map((): boolean | null => null);
  const form = useCheckedForm(
    { time: NO_TIME_CHOSEN, ticks, skipRest: false, despiteCount: false },
    ({ time }) =>
      choicesSchema.extend({
        time: timeChoiceField({ treatments, scheduled: first, ...meantBy(time) }),
      }),
  );
  const { control, values, output, edit } = form;
  const { rival, meant } = meantBy(values.time);

  const doses = meant.flatMap((occurrence, place) => {
    if (!occurrence) return [];
    const at = timeSoFar(values.time, occurrence, now);
    const closeDose = closeDoseTo(records, occurrence, at);
    const before = amountBefore(historyOf(records, occurrence.treatment), occurrence);
    const changed = before && t('doses.amountWas', { from: showAmount(before) });
    const warning = closeDose
      ? showCloseDose(closeDose, today)
      : (!rival && showNearerDose(records, occurrence, at, now)) || changed;
    const fact = showNextScheduled(records, occurrence, today);
    return {
      place,
      occurrence,
      closeDose,
      warning,
      fact,
      ticked: values.ticks[place] ?? !closeDose,
    };
  });
  const taken = doses.filter(({ ticked }) => ticked).map(({ occurrence }) => occurrence);
  const rest = doses.filter(({ ticked }) => !ticked).map(({ occurrence }) => occurrence);
  const record = ({ time, skipRest, despiteCount }: NonNullable<typeof output>) =>
    recordMany([
      ...taken.map((one) => asScheduled(one, 'taken', chosenTime(time, one), { despiteCount })),
      ...(skipRest ? rest.map((one) => asScheduled(one, 'skipped')) : []),
    ]);
  const takesClose = doses.some(({ ticked, closeDose }) => ticked && closeDose);
  return (
    <FormSheet
      title={t('doses.recordAll')}
      status={form.status}
      saveTitle={takesClose ? t('doses.saveAnother') : undefined}
      nothingToSave={taken.length === 0 && !values.skipRest}
      onSave={form.handleSubmit((input) => form.save(record(input), announceRecorded))}
      onClose={onClose}
    >
      <Typography tone="neutral">
        {t('doses.scheduledFor', { when: showDayTime(doses[0]?.occurrence ?? first, today) })}
      </Typography>
      <StockWarnings
        doses={taken.map(({ treatment: { id }, amount, unit }) => ({
          treatmentId: id,
          amount,
          unit,
        }))}
      />
      <TimeChoiceField brief control={control} name="time" scheduled={first} rival={rival} />
      <DoseTicks
        doses={doses}
        onTick={(places, on) => places.forEach((place) => edit(`ticks.${place}`, on))}
      />
      {rest.length > 0 && (
        <TickBox
          label={t('doses.skipRest', { count: rest.length })}
          hint={t('doses.skipRestHint', { count: rest.length })}
          value={values.skipRest}
          onChange={(on) => edit('skipRest', on)}
        />
      )}
      <CountOverride
        saveDespiteCount={output && record({ ...output, despiteCount: true })}
        value={values.despiteCount}
        onChange={(on) => edit('despiteCount', on)}
      />
    </FormSheet>
  );
}
