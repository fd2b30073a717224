import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spoken } from '@/i18n/format';
import { SPACE, type Tone } from '@/theme/tokens';

import { HStack } from './Stacks';
import { Typography } from './Typography';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { StatusBadge } from './StatusBadge';
import { Tappable } from './Tappable';

interface ListRowProps extends PropsWithChildren {
  icon?: IconName;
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
      <HStack gap="xs" style={styles.middle}>
        <View style={[styles.words, !icon && badges.length > 0 && styles.besideBadge]}>
          <Typography variant="strong">{title}</Typography>
          {captions.filter(Boolean).map((caption, index) => (
            <Typography key={index} variant="caption">
              {caption}
            </Typography>
          ))}
          {!!excerpt && (
            <Typography variant="caption" numberOfLines={2}>
              {excerpt}
            </Typography>
          )}
        </View>
        {value && <Typography variant="strong">{value}</Typography>}
        {badges.map((badge) => (
          <StatusBadge key={badge.label} {...badge} />
        ))}
      </HStack>
      {props.children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const name = spoken(title, ...captions, excerpt, value, ...badges.map(({ label }) => label));
  return (
    <Tappable aria-label={name} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} tone="neutral" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.md },
  middle: { flex: 1 },
  words: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  // Room for a long name. Captions wrap within it, so that a list's badges line up.
  besideBadge: { flexBasis: 170 },
});
