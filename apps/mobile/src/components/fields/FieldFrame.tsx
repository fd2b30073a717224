import type { PropsWithChildren } from 'react';

import { themedStyles } from '@/theme/palette';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { VStack } from '../Stacks';
import { Typography } from '../Typography';
import { ErrorLine } from '../ErrorLine';

export interface FieldWords {
  label: string;
  hint?: string | false;
  error?: string;
}

/** A label above a control, and its error or hint beneath. */
export function FieldFrame({ label, hint, error, children }: PropsWithChildren<FieldWords>) {
  return (
    <VStack gap="xs">
      {/* The control carries the same name, so a screen reader would say it twice. */}
      <Typography aria-hidden variant="label">
        {label}
      </Typography>
      {children}
      {error ? (
        <ErrorLine message={error} />
      ) : (
        !!hint && <Typography variant="caption">{hint}</Typography>
      )}
    </VStack>
  );
}

export const useFieldStyles = themedStyles((palette) => ({
  box: {
    backgroundColor: palette.field,
    borderColor: palette.field,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    minHeight: SIZE.field,
    outlineWidth: 0,
    outlineStyle: 'solid',
    paddingHorizontal: SPACE.md,
  },
  focused: { borderColor: palette.tones.accent.ink },
  wrong: { borderColor: palette.tones.danger.ink },
}));
