import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { VStack } from './Stacks';
import { Typography } from './Typography';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Panel } from './Panel';

interface BlankStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Says why there is nothing to show. Its children are what to do next. */
export function BlankState({ icon, title, message, children }: BlankStateProps) {
  return (
    <Panel>
      <VStack style={styles.centre}>
        <IconTile icon={icon} size={56} />
        <Typography role="heading" variant="heading" centered>
          {title}
        </Typography>
        <Typography tone="neutral" centered>
          {message}
        </Typography>
      </VStack>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', paddingVertical: SPACE.md } });
