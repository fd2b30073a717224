import type { Ref } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/palette';
import { RADIUS, SPACE } from '@/theme/tokens';

import { Typography } from '../Typography';
import { Tappable } from '../Tappable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export const choicesOf = <const Value,>(
  values: readonly Value[],
  labelOf: (value: Value) => string = String,
): Choice<Value>[] => values.map((value) => ({ value, label: labelOf(value) }));

interface SegmentsProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | null;
  /** Lays the choices out in even columns, for labels too long for one line. */
  columns?: 2 | 3 | 4;
  onChange: (value: Value) => void;
  /** Goes to the first choice, so that a form can move to it. */
  ref?: Ref<View>;
}

/** One choice out of a few. */
export function Segments<Value>({
  label,
  choices,
  value,
  columns,
  onChange,
  ref,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice, index) => {
        const chosen = choice.value === value;
        return (
          <Tappable
            key={String(choice.value)}
            ref={index === 0 ? ref : undefined}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, columns && styles[`of${columns}`], chosen && styles.chosen]}
          >
            <Typography variant="label" tone={chosen ? 'plain' : 'neutral'} centered>
              {choice.label}
            </Typography>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    backgroundColor: palette.field,
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACE.xs,
  },
  segment: {
    borderColor: 'transparent',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    padding: SPACE.xs,
  },
  of2: { minWidth: '50%' },
  of3: { minWidth: '33%' },
  of4: { flexGrow: 0, minWidth: '25%' },
  chosen: { backgroundColor: palette.raised, borderColor: palette.tones.neutral.ink },
}));
