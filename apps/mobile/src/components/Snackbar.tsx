import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/use-announcement';
import { spoken } from '@/i18n/format';
import { themedStyles } from '@/theme/palette';
import { COLUMN, RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { Typography } from './Typography';
import { hideSnack, snacks, type Snack } from './snackbar-queue';
import { useDockClearance } from './TabDock';
import { Tappable } from './Tappable';

function SnackRow({ id, message, action }: Snack & { id: number }) {
  const styles = useStyles();
  useAnnouncement(spoken(message, action?.title));
  return (
    <View style={[styles.bar, !action && styles.passive]}>
      <Typography variant="caption" tone="onFilled" numberOfLines={4} style={styles.message}>
        {message}
      </Typography>
      {action && (
        <Tappable
          aria-label={spoken(action.title, message)}
          style={styles.action}
          onPress={() => {
            hideSnack(id);
            action.onPress();
          }}
        >
          <Typography variant="strong" tone="onFilled">
            {action.title}
          </Typography>
        </Tappable>
      )}
    </View>
  );
}

/** Mounted once, above every screen. */
export function Snackbar() {
  const styles = useStyles();
  const { shown } = useStore(snacks);
  return (
    <View role="status" style={[styles.anchor, { bottom: useDockClearance() - SPACE.sm }]}>
      {shown.map((snack) => (
        <SnackRow key={snack.id} {...snack} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  anchor: { ...COLUMN, gap: SPACE.sm, pointerEvents: 'box-none', position: 'absolute' },
  bar: {
    alignItems: 'center',
    backgroundColor: palette.text,
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    minHeight: SIZE.button,
  },
  // A mere message must not block the next row's button.
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
}));
