import { spoken } from '@/i18n/format';
import { themedStyles } from '@/theme/palette';
import { RADIUS, SPACE } from '@/theme/tokens';

import { HStack } from '../Stacks';
import { Typography } from '../Typography';
import { Tappable } from '../Tappable';
import type { Choice } from './Segments';

interface PillsProps<Value> {
  label: string;
  choices: (Choice<Value> & { caption?: string; spokenLabel?: string; marked?: boolean })[];
  chosen: readonly Value[];
  /** Two even columns, for choices that come in left and right. */
  paired?: boolean;
  onToggle: (value: Value) => void;
}

/** Several choices, or suggestions for a text field. */
export function Pills<Value>({ label, choices, chosen, paired, onToggle }: PillsProps<Value>) {
  const styles = useStyles();
  return (
    <HStack role="group" aria-label={label} style={styles.group}>
      {choices.map(({ value, label: title, spokenLabel, caption, marked }) => {
        const checked = chosen.includes(value);
        return (
          <Tappable
            key={String(value)}
            role="checkbox"
            aria-checked={checked}
            aria-label={spoken(spokenLabel ?? title, caption)}
            onPress={() => onToggle(value)}
            style={[
              styles.pill,
              paired && styles.half,
              marked && styles.marked,
              checked && styles.checked,
            ]}
          >
            <Typography variant="label" tone={checked ? 'onFilled' : 'plain'} centered>
              {title}
            </Typography>
            {caption && (
              <Typography variant="small" tone={checked ? 'onFilled' : 'neutral'} centered>
                {caption}
              </Typography>
            )}
          </Tappable>
        );
      })}
    </HStack>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { alignItems: 'stretch' },
  pill: {
    borderColor: palette.line,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  half: { flexGrow: 1, minWidth: '45%' },
  marked: { backgroundColor: palette.tones.neutral.tint, borderColor: palette.tones.neutral.ink },
  checked: { backgroundColor: palette.tones.accent.ink, borderColor: palette.tones.accent.ink },
}));
