import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/RoundButton';
import { SIZE } from '@/theme/tokens';

/** Seven days of 44 points, which is more than the column has at 320 wide. */
export const WEEK_WIDE = { alignSelf: 'center', minWidth: 7 * SIZE.touch, width: '100%' } as const;

interface PagerProps extends PropsWithChildren {
  by: 'week' | 'month';
  atEnd: boolean;
  onTurn: (direction: 1 | -1) => void;
}

/** The line above a calendar. Its children say where it stands. */
export function Pager({ by, atEnd, onTurn, children }: PagerProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.pager}>
      <RoundButton
        repeatable
        icon="chevron-back"
        variant="bare"
        label={t(`calendar.previous.${by}`)}
        onPress={() => onTurn(-1)}
      />
      {children}
      <RoundButton
        repeatable
        icon="chevron-forward"
        variant="bare"
        label={t(`calendar.next.${by}`)}
        disabled={atEnd}
        onPress={() => onTurn(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
});
