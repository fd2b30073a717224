import type { DoseEntry, LocalDate, Occurrence } from '@treatment-log/domain';

import { TickBox } from '@/components/fields/TickBox';
import { Panel } from '@/components/Panel';
import { showCloseDose } from '@/features/doses/dose-words';
import { useToday } from '@/hooks/use-now';
import { dotted, showAmount, showDay, showDayTime } from '@/i18n/format';

import { SelectAllRow, type TickAction } from './SelectAllRow';

interface UnrecordedDayProps {
  date: LocalDate;
  doses: { occurrence: Occurrence; ticked: boolean; close: DoseEntry | null }[];
  action: TickAction;
  onTick: (some: Occurrence[], on: boolean) => void;
  onTickAll: (on: boolean) => void;
}

export function UnrecordedDay({ date, doses, action, onTick, onTickAll }: UnrecordedDayProps) {
  const today = useToday();
  const day = showDay(date, today);
  const alone = doses.length === 1;
  return (
    <Panel variant="rows">
      {!alone && <SelectAllRow forDay title={day} action={action} onTick={onTickAll} />}
      {doses.map(({ occurrence, ticked, close }) => (
        <TickBox
          key={occurrence.key}
          label={occurrence.treatment.name}
          detail={dotted(showDayTime(occurrence, today), showAmount(occurrence))}
          hint={close ? showCloseDose(close, today) : undefined}
          hintTone="warning"
          value={ticked}
          onChange={(on) => onTick([occurrence], on)}
        />
      ))}
    </Panel>
  );
}
