import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLUMN, SIZE, SPACE } from '@/theme/tokens';

import { Typography } from './Typography';
import { goBack } from './go-back';
import { Page } from './Page';
import { RoundButton } from './RoundButton';

interface StackPageProps extends PropsWithChildren {
  title: string;
  /** A round button at the right of the header. */
  action?: ReactNode;
  footer?: ReactNode;
  /** The children bring their own scrolling list. */
  list?: boolean;
}

export function StackPage({ title, action, ...props }: StackPageProps) {
  const { t } = useTranslation();
  const header = (
    <View style={styles.header}>
      <RoundButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      <Typography role="heading" variant="strong" centered style={styles.title}>
        {title}
      </Typography>
      <View style={styles.action}>{action}</View>
    </View>
  );
  return <Page {...props} header={header} />;
}

const styles = StyleSheet.create({
  header: {
    ...COLUMN,
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  title: { flex: 1 },
  action: { width: SIZE.touch },
});
