import { router, useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { HStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { Page } from '@/components/Page';
import { RoundButton } from '@/components/RoundButton';
import { useDockClearance } from '@/components/TabDock';
import { COLUMN, SPACE } from '@/theme/tokens';

interface TabPageProps extends PropsWithChildren {
  label: string;
  title: string;
  /** A round button before the one for Settings. */
  action?: ReactNode;
  /** The children bring their own scrolling list. */
  list?: boolean;
}

export function TabPage({ label, title, action, list, children }: TabPageProps) {
  const { t } = useTranslation();
  // A browser would still let the keyboard into a tab that is merely covered.
  const covered = !useIsFocused() && Platform.OS === 'web';
  const header = (
    <HStack style={[styles.header, list && styles.aboveList]}>
      <View style={styles.titles}>
        <Typography variant="label" tone="neutral">
          {label}
        </Typography>
        <Typography role="heading" variant="title">
          {title}
        </Typography>
      </View>
      {action}
      <RoundButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </HStack>
  );
  return (
    <View style={covered ? styles.hidden : styles.shown}>
      <Page list={list} header={list && header} clearance={useDockClearance()}>
        {!list && header}
        {children}
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
  header: { paddingTop: SPACE.sm },
  aboveList: { ...COLUMN, paddingBottom: SPACE.sm, paddingTop: SPACE.lg },
  titles: { flexGrow: 1, flexShrink: 1 },
});
