import { byTimeOfDay, type Occurrence, type Records } from '@treatment-log/domain';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useToday } from '@/hooks/use-now';
import { showDayTime, showTime } from '@/i18n/format';
import { SIZE } from '@/theme/tokens';

import { FoldedTimes } from './FoldedTimes';
import { TimeGroup } from './TimeGroup';

/** Roughly, in points: all that stands above and below the doses, a time's heading, and a row. */
const HEIGHTS = { frame: 360, time: 56, row: 96 };

const heightOf = (times: Occurrence[][]) =>
  times.length * HEIGHTS.time + times.flat().length * HEIGHTS.row;

interface Section {
  folded: boolean;
  times: Occurrence[][];
}

/** Each time on its own, but finished ones that follow one another together. */
function sectionsOf(times: Occurrence[][], folding: boolean) {
  const sections: Section[] = [];
  for (const time of times) {
    const folded = folding && time.every(({ dose }) => dose);
    const last = sections.at(-1);
    if (folded && last?.folded) last.times.push(time);
    else sections.push({ folded, times: [time] });
  }
  return sections;
}

/** The sections that begin within so many points. */
function firstWithin(sections: Section[], room: number) {
  return sections.filter(({ folded, times }, place) => {
    const begins = place === 0 || room > 0;
    room -= folded ? HEIGHTS.time : heightOf(times);
    return begins;
  });
}

interface DayDosesProps {
  occurrences: Occurrence[];
  /** Unrecorded doses of earlier days, which come first. */
  earlier: Occurrence[];
  crowded: boolean;
  records: Records;
  now: Date;
}

export function DayDoses({ occurrences, earlier, crowded, ...rows }: DayDosesProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { height, fontScale } = useWindowDimensions();
  const times = byTimeOfDay(occurrences);
  const room = height / fontScale - HEIGHTS.frame;
  // At launch, what lies below the screen's edge follows in the background.
  const drawn = useDeferredValue(Infinity, room + SIZE.dock);
  const sections = firstWithin(sectionsOf(times, heightOf(times) > room), drawn);
  return (
    <>
      {earlier.length > 0 && (
        <TimeGroup title={t('today.earlier')} occurrences={earlier} {...rows} />
      )}
      {sections.map(({ folded, times: section }) => {
        const doses = section.flat();
        const { date = today, time = '' } = doses[0] ?? {};
        const title = earlier.length > 0 ? showDayTime({ date, time }, today) : showTime(time);
        return folded ? (
          <FoldedTimes key={`${date} ${time}`} times={section} crowded={crowded} {...rows} />
        ) : (
          <TimeGroup key={`${date} ${time}`} title={title} occurrences={doses} {...rows} />
        );
      })}
    </>
  );
}
