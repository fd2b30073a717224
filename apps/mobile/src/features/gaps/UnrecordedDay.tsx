import type { DoseEntry, LocalDate, Occurrence } from '@treatment-log/domain';

import { TickBox } from '@/components/fields/TickBox';
import { Panel } from '@/components/Panel';
import { showCloseDose } from '@/features/doses/dose-words';
import { useToday } from '@/hooks/use-now';
import { dotted, showAmount, showDay, showTime } from '@/i18n/format';

import { SelectAllRow } from './SelectAllRow';

interface UnrecordedDayProps {
  date: LocalDate;
  doses: { occurrence: Occurrence; ticked: boolean; close: DoseEntry | null }[];
  allTicked: boolean;
  onTick: (some: Occurrence[], on: boolean) => void;
  onTickAll: (on: boolean) => void;
}

export function UnrecordedDay({ date, doses, allTicked, onTick, onTickAll }: UnrecordedDayProps) {
  const today = useToday();
  const day = showDay(date, today);
  const alone = doses.length === 1;
  return (
    <Panel variant="rows">
      {!alone && <SelectAllRow forDay title={day} allTicked={allTicked} onTick={onTickAll} />}
      {doses.map(({ occurrence, ticked, close }) => (
        <TickBox
          key={occurrence.key}
          label={occurrence.treatment.name}
          detail={dotted(`${day} ${showTime(occurrence.time)}`, showAmount(occurrence))}
          hint={close ? showCloseDose(close, today) : undefined}
          hintTone="warning"
          value={ticked}
          onChange={(on) => onTick([occurrence], on)}
        />
      ))}
    </Panel>
  );
}
