import {
  instantOnClock,
  needsTimeChosen,
  wallClockOf,
  type WallClock,
} from '@treatment-log/domain';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EntryTimeField } from '@/components/fields/EntryTimeField';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { choicesOf, Segments } from '@/components/fields/Segments';
import { useBinding, type Binding } from '@/components/form/use-binding';
import { useNow, useToday } from '@/hooks/use-now';
import { showDayTime } from '@/i18n/format';

import { timeChoiceAt, WHEN_CHOICES, whenOf, type TimeChoice, type TimeRules } from './time-choice';

type TimeChoiceFieldProps<Values extends FieldValues, Output> = Binding<
  Values,
  TimeChoice,
  Output
> &
  Omit<TimeRules, 'treatments'> & {
    /** Leaves out the date and time while "Now" or "Scheduled time" says enough. */
    brief?: boolean;
  };

export function TimeChoiceField<Values extends FieldValues, Output>(
  props: TimeChoiceFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const [now, today] = [useNow(), useToday()];
  const { scheduled, rival, stored } = props;
  const { value, errorOf, pick } = useBinding<Values, TimeChoice, Output>(props);
  const { submitCount } = useFormState({ control: props.control });
  const own = scheduled && { date: scheduled.date, time: scheduled.time };
  // A stored time is corrected, not chosen.
  const toChoose = stored ? null : own;
  const chosen = whenOf(value.when, toChoose, now);
  const hasChoices = !!toChoose && instantOnClock(toChoose) <= now;
  const error = errorOf('clock');
  const showsClock = props.brief && hasChoices ? chosen === 'other' || !!error : chosen !== '';

  function choose(when: string) {
    if (!own) return;
    const likely = needsTimeChosen(own, now) ? own : wallClockOf(now);
    const clock = when === 'other' ? (value.clock ?? likely) : when === 'now' ? null : own;
    pick({ ...timeChoiceAt(clock), when });
  }
  function change(clock: WallClock | null) {
    const sameDay = clock?.date === value.clock?.date;
    pick({ ...timeChoiceAt(clock), ...(sameDay && { doseDate: value.doseDate }) });
  }
  return (
    <>
      {hasChoices && (
        <FieldFrame label={t('doses.when')} error={errorOf('when')}>
          <Segments<string>
            label={t('doses.when')}
            choices={choicesOf(WHEN_CHOICES, (when) => t(`doses.whenChoice.${when}`))}
            value={chosen}
            onChange={choose}
          />
        </FieldFrame>
      )}
      {showsClock && (
        <EntryTimeField value={value.clock} stored={stored} error={error} onChange={change} />
      )}
      {own && rival && (
        <FieldFrame
          label={t('doses.which')}
          hint={t('doses.whichNeeded')}
          error={submitCount > 0 && errorOf('doseDate') ? t('doses.whichNeeded') : undefined}
        >
          <Segments
            label={t('doses.which')}
            columns={2}
            choices={[rival, own].map((one) => ({
              value: one.date,
              label: showDayTime(one, today),
            }))}
            value={value.doseDate}
            onChange={(doseDate) => pick({ ...value, doseDate })}
          />
        </FieldFrame>
      )}
    </>
  );
}
