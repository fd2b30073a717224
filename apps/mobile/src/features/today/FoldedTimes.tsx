import type { Occurrence, Records } from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { showTally } from '@/features/doses/dose-words';
import { dotted, showTime, spoken } from '@/i18n/format';
import { SPACE } from '@/theme/tokens';

import { OccurrenceRow } from './OccurrenceRow';

/** More lines than this would push a due dose out of view, so they become one. */
const MOST_LINES = 3;

interface FoldProps {
  occurrences: Occurrence[];
  records: Records;
  now: Date;
}

function Fold({ occurrences, records, now }: FoldProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const times = [...new Set(occurrences.map(({ time }) => showTime(time)))];
  const title = times.length > 1 ? t('today.span', { from: times[0], to: times.at(-1) }) : times[0];
  const doses = occurrences.flatMap(({ dose }) => dose ?? []);
  const allTaken = doses.every(({ status }) => status === 'taken');
  const [only] = occurrences.length === 1 ? occurrences : [];
  const tally = only?.dose
    ? dotted(only.treatment.name, t(`doses.status.${only.dose.status}`))
    : showTally(doses);
  return (
    <View>
      <Tappable
        aria-expanded={open}
        aria-label={spoken(title, tally)}
        onPress={() => setOpen(!open)}
        style={styles.line}
      >
        <Icon
          name={allTaken ? 'checkmark-circle' : 'checkmark-circle-outline'}
          tone={allTaken ? 'success' : 'neutral'}
        />
        <Typography variant="strong">{title}</Typography>
        <Typography variant="caption" numberOfLines={1} ellipsizeMode="middle" style={styles.tally}>
          {tally}
        </Typography>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="neutral" />
      </Tappable>
      {open &&
        occurrences.map((occurrence) => (
          <OccurrenceRow key={occurrence.key} occurrence={occurrence} records={records} now={now} />
        ))}
    </View>
  );
}

interface FoldedTimesProps extends Omit<FoldProps, 'occurrences'> {
  /** Finished times that follow one another. */
  times: Occurrence[][];
  /** Notices have taken the room for more than one line. */
  crowded: boolean;
}

export function FoldedTimes({ times, crowded, ...rows }: FoldedTimesProps) {
  return (
    <Panel variant="rows">
      {(crowded || times.length > MOST_LINES ? [times.flat()] : times).map((occurrences) => (
        <Fold key={occurrences[0]?.time} occurrences={occurrences} {...rows} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', gap: SPACE.sm },
  tally: { flex: 1, textAlign: 'right' },
});
