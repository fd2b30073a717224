import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spoken } from '@/i18n/format';
import { SPACE, type Tone } from '@/theme/tokens';

import { Cluster } from './Cluster';
import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { IconTile } from './IconTile';
import { StatusBadge } from './StatusBadge';
import { Tappable } from './Tappable';

interface ListRowProps extends PropsWithChildren {
  icon?: GlyphName;
  tone?: Tone;
  title: string;
  /** Lines under the title. Empty ones are left out. */
  captions?: (string | false | null | undefined)[];
  /** The user's own words, cut to two lines here and whole in the record's form. */
  excerpt?: string;
  value?: string;
  badges?: { label: string; tone?: Tone }[];
  onPress?: () => void;
}

/** A row in a card. Its children are a control at its end. */
export function ListRow(props: ListRowProps) {
  const { icon, tone, title, captions = [], excerpt, value, badges = [], onPress } = props;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Cluster gap="xs" style={styles.middle}>
        <View style={styles.words}>
          <Copy variant="strong">{title}</Copy>
          {captions.filter(Boolean).map((caption, index) => (
            <Copy key={index} variant="caption">
              {caption}
            </Copy>
          ))}
          {!!excerpt && (
            <Copy variant="caption" numberOfLines={2}>
              {excerpt}
            </Copy>
          )}
        </View>
        {value && <Copy variant="strong">{value}</Copy>}
        {badges.map((badge) => (
          <StatusBadge key={badge.label} {...badge} />
        ))}
      </Cluster>
      {props.children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const name = spoken(title, ...captions, excerpt, value, ...badges.map(({ label }) => label));
  return (
    <Tappable aria-label={name} onPress={onPress} style={styles.row}>
      {content}
      <Glyph name="chevron-forward" size={18} tone="neutral" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.md },
  middle: { flex: 1 },
  words: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
