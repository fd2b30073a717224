import {
  instantOnClock,
  needsTimeChosen,
  wallClockOf,
  type EntryTime,
  type WallClock,
} from '@treatment-log/domain';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EntryTimeField } from '@/components/fields/EntryTimeField';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { choicesOf, Segments } from '@/components/fields/Segments';
import { useBinding, type Binding } from '@/components/form/use-binding';
import { useNow, useToday } from '@/hooks/use-now';
import { showDayTime } from '@/i18n/format';

import { timeChoiceAt, WHEN_CHOICES, type TimeChoice } from './time-choice';

interface TimeChoiceFieldProps<Values extends FieldValues, Output> extends Binding<
  Values,
  TimeChoice,
  Output
> {
  /** The time of the occurrence being recorded. */
  scheduled?: WallClock;
  /** Another occurrence that the dose could be for. */
  rival?: WallClock | null;
  stored?: EntryTime;
}

export function TimeChoiceField<Values extends FieldValues, Output>(
  props: TimeChoiceFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const [now, today] = [useNow(), useToday()];
  const { scheduled, rival, stored } = props;
  const { value, errorOf, pick } = useBinding<Values, TimeChoice, Output>(props);
  const own = scheduled && { date: scheduled.date, time: scheduled.time };
  const at = own && instantOnClock(own);

  function choose(when: string) {
    if (!own || !at) return;
    const likely = needsTimeChosen({ ...own, at }, now) ? own : wallClockOf(now);
    const clock = when === 'other' ? (value.clock ?? likely) : when === 'now' ? null : own;
    pick({ ...timeChoiceAt(clock), when });
  }
  function change(clock: WallClock | null) {
    const sameDay = clock?.date === value.clock?.date;
    pick({ ...timeChoiceAt(clock), ...(sameDay && { doseDate: value.doseDate }) });
  }
  return (
    <>
      {at && at <= now && (
        <FieldFrame label={t('doses.when')} error={errorOf('when')}>
          <Segments<string>
            label={t('doses.when')}
            choices={choicesOf(WHEN_CHOICES, (when) => t(`doses.whenChoice.${when}`))}
            value={value.when}
            onChange={choose}
          />
        </FieldFrame>
      )}
      {value.when !== '' && (
        <EntryTimeField
          value={value.clock}
          stored={stored}
          error={errorOf('clock')}
          onChange={change}
        />
      )}
      {own && rival && (
        <FieldFrame label={t('doses.which')} error={errorOf('doseDate') && t('doses.whichNeeded')}>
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
