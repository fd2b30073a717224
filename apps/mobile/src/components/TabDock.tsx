import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/theme/palette';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { Typography } from './Typography';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const useDockOffset = () => Math.max(useSafeAreaInsets().bottom, SPACE.lg);

/** The room that content leaves at its foot to stay clear of the dock. */
export const useDockClearance = () => useDockOffset() + SIZE.dock + SPACE.lg;

interface TabDockProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  tabs: { route: string; title: string; icon: IconName }[];
}

/** The floating tab bar. */
export function TabDock({ tabs, state, navigation }: TabDockProps) {
  const styles = useStyles();
  const current = state.routes[state.index]?.name;
  function open(route: string) {
    const target = state.routes.find(({ name }) => name === route)?.key;
    const press = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!press.defaultPrevented) navigation.navigate(route);
  }
  return (
    <View style={[styles.anchor, { bottom: useDockOffset() }]}>
      <View role="tablist" style={styles.dock}>
        {tabs.map(({ route, title, icon }) => {
          const selected = route === current;
          const tone = selected ? 'accent' : 'neutral';
          return (
            <Tappable
              key={route}
              role="tab"
              aria-label={title}
              aria-selected={selected}
              onPress={() => open(route)}
              style={styles.tab}
            >
              <Icon name={icon} size={23} tone={tone} />
              <Typography variant={selected ? 'tag' : 'small'} tone={tone} allowFontScaling={false}>
                {title}
              </Typography>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  anchor: {
    alignItems: 'center',
    left: SPACE.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: SPACE.lg,
  },
  dock: {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    boxShadow: palette.shadow,
    flexDirection: 'row',
    height: SIZE.dock,
    maxWidth: SIZE.column - SPACE.xxl,
    paddingHorizontal: SPACE.xs,
    width: '100%',
  },
  tab: { alignItems: 'center', flex: 1, justifyContent: 'center' },
}));
