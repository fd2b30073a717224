import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { Pile } from './Cluster';
import { Copy } from './Copy';
import type { GlyphName } from './Glyph';
import { IconTile } from './IconTile';
import { Panel } from './Panel';

interface BlankStateProps extends PropsWithChildren {
  icon: GlyphName;
  title: string;
  message: string;
}

/** Says why there is nothing to show. Its children are what to do next. */
export function BlankState({ icon, title, message, children }: BlankStateProps) {
  return (
    <Panel>
      <Pile style={styles.centre}>
        <IconTile icon={icon} size={56} />
        <Copy role="heading" variant="heading" centered>
          {title}
        </Copy>
        <Copy tone="neutral" centered>
          {message}
        </Copy>
      </Pile>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', paddingVertical: SPACE.md } });
