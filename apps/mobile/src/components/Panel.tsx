import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { themedStyles } from '@/theme/palette';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { VStack } from './Stacks';
import { Typography } from './Typography';

interface PanelProps extends PropsWithChildren {
  heading?: string;
  /** `rows` draws a line between the children. */
  variant?: 'content' | 'rows';
}

/** A card, with an optional heading above it. */
export function Panel({ heading, variant = 'content', children }: PanelProps) {
  const styles = useStyles();
  const lined = () =>
    Children.toArray(children).map((row, index) => (
      <Fragment key={isValidElement(row) ? row.key : index}>
        {index > 0 && <View style={styles.line} />}
        {row}
      </Fragment>
    ));
  const card = (
    <View style={[styles.card, styles[variant]]}>{variant === 'rows' ? lined() : children}</View>
  );
  if (!heading) return card;
  return (
    <VStack>
      <Typography role="heading" variant="strong" style={styles.heading}>
        {heading}
      </Typography>
      {card}
    </VStack>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    boxShadow: palette.shadow,
    paddingHorizontal: SIZE.gutter,
  },
  content: { gap: SPACE.lg, paddingVertical: SIZE.gutter },
  rows: { paddingVertical: SPACE.xs },
  heading: { paddingHorizontal: SPACE.xs },
  line: { backgroundColor: palette.line, height: StyleSheet.hairlineWidth },
}));
