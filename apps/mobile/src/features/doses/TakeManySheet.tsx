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
import { showCloseDose } from './dose-words';
import { DoseTicks } from './DoseTicks';
import {
  chosenTime,
  rivalsOf,
  targetsOf,
  timeChoiceField,
  timeChoiceFor,
  timeSoFar,
  type TimeChoice,
} from './time-choice';
import { TimeChoiceField } from './TimeChoiceField';

interface TakeManySheetProps {
  occurrences: [Occurrence, ...Occurrence[]];
  onClose: () => void;
}

const choicesSchema = z.object({
  ticked: z.array(z.boolean()),
  skipRest: z.boolean(),
  despiteCount: z.boolean(),
});
const AS_EDIT = { shouldDirty: true };

/** "Record all": the doses of one time, at their scheduled amounts. */
export function TakeManySheet({ occurrences, onClose }: TakeManySheetProps) {
  const { t } = useTranslation();
  const [now, today] = [useNow(), useToday()];
  const { records, opened } = useSnapshot();
  const [first] = occurrences;
  const time: TimeChoice = timeChoiceFor(first, opened);
  const closeTo = (one: Occurrence, choice: TimeChoice) =>
    closeDoseTo(records, one, timeSoFar(choice, one, now));
  const rivalsFor = (choice: TimeChoice) => rivalsOf(records, occurrences, choice, time, now);
  const ticked = occurrences.map((one) => !closeTo(one, time));
  const form = useCheckedForm({ time, ticked, skipRest: false, despiteCount: false }, (current) =>
    choicesSchema.extend({
      time: timeChoiceField({
        treatments: occurrences.map(({ treatment }) => treatment),
        asksWhich: rivalsFor(current.time).some(Boolean),
      }),
    }),
  );
  const { control, values, output, setValue } = form;
  const rivals = rivalsFor(values.time);
  const targets = targetsOf(occurrences, rivals, values.time);
  const taken = targets.filter((_, place) => values.ticked[place]);
  const rest = targets.filter((one) => !taken.includes(one));

  const record = ({ time: chosen, skipRest, despiteCount }: NonNullable<typeof output>) =>
    recordMany([
      ...taken.map((one) => asScheduled(one, 'taken', chosenTime(chosen, one), { despiteCount })),
      ...(skipRest ? rest.map((one) => asScheduled(one, 'skipped')) : []),
    ]);
  function noteOn(one: Occurrence) {
    const close = closeTo(one, values.time);
    const before = amountBefore(historyOf(records, one.treatment), one);
    if (close) return showCloseDose(close, today);
    return before && t('doses.amountWas', { from: showAmount(before) });
  }
  const anyClose = taken.some((one) => closeTo(one, values.time));
  return (
    <FormSheet
      title={t('doses.recordAll')}
      status={form.status}
      saveTitle={anyClose ? t('doses.saveAnother') : undefined}
      nothingToSave={taken.length === 0 && !values.skipRest}
      onSave={form.handleSubmit((input) => form.save(record(input), announceRecorded))}
      onClose={onClose}
    >
      <Typography tone="neutral">
        {t('doses.scheduledFor', { when: showDayTime(targets[0] ?? first, today) })}
      </Typography>
      <StockWarnings
        doses={taken.map(({ treatment, amount, unit }) => ({
          treatmentId: treatment.id,
          amount,
          unit,
        }))}
      />
      <TimeChoiceField
        control={control}
        name="time"
        scheduled={first}
        rival={rivals.find(Boolean)}
      />
      <DoseTicks
        doses={targets.map((occurrence) => ({ occurrence, note: noteOn(occurrence) }))}
        ticked={values.ticked}
        onChange={(next) => setValue('ticked', next, AS_EDIT)}
      />
      {rest.length > 0 && (
        <TickBox
          label={t('doses.skipRest', { count: rest.length })}
          hint={t('doses.skipRestHint', { count: rest.length })}
          value={values.skipRest}
          onChange={(on) => setValue('skipRest', on, AS_EDIT)}
        />
      )}
      <CountOverride
        ticked={output && record({ ...output, despiteCount: true })}
        value={values.despiteCount}
        onChange={(on) => setValue('despiteCount', on, AS_EDIT)}
      />
    </FormSheet>
  );
}
