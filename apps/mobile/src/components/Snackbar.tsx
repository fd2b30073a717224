import { View } from 'react-native';
import { useStore } from 'zustand';

import { spoken } from '@/i18n/format';
import { themedStyles } from '@/theme/palette';
import { COLUMN, RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { hideSnack, snacks, type Snack, type SnackAction } from './snackbar-queue';
import { Tappable } from './Tappable';
import { Typography } from './Typography';

function SnackRow({ id, message, action, offer }: Snack & { id: number }) {
  const styles = useStyles();
  const button = ({ title, onPress }: SnackAction) => (
    <Tappable
      aria-label={spoken(title, message)}
      style={styles.action}
      onPress={() => {
        hideSnack(id);
        onPress();
      }}
    >
      <Typography variant="strong" tone="onFilled">
        {title}
      </Typography>
    </Tappable>
  );
  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        <Typography variant="caption" tone="onFilled" style={styles.message}>
          {message}
        </Typography>
        {action && button(action)}
      </View>
      {offer && button(offer)}
    </View>
  );
}

interface SnackbarProps {
  /** The room to leave beneath it. */
  clearance: number;
}

/** It takes its room from the foot of a page's content, so that it covers nothing and moves nothing. */
export function Snackbar({ clearance }: SnackbarProps) {
  const styles = useStyles();
  const { shown } = useStore(snacks);
  return (
    <View role="status" style={shown.length > 0 && [styles.room, { paddingBottom: clearance }]}>
      {shown.map((snack) => (
        <SnackRow key={snack.id} {...snack} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  room: { ...COLUMN, gap: SPACE.sm, paddingTop: SPACE.sm },
  bar: { backgroundColor: palette.text, borderRadius: RADIUS.field },
  line: { alignItems: 'center', flexDirection: 'row', minHeight: SIZE.button },
  message: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
}));
