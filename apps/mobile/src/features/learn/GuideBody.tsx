import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { Typography } from '@/components/Typography';
import { themedStyles } from '@/theme/palette';
import { FONTS, SPACE, TYPE } from '@/theme/tokens';

// Images and links would reach the network.
const PARSER = MarkdownIt().disable(['image', 'link', 'autolink']);

const RULES: RenderRules = {
  heading2: (node, children, _parents, styles) => (
    <Typography key={node.key} role="heading" style={styles.heading2}>
      {children}
    </Typography>
  ),
};

interface GuideBodyProps {
  markdown: string;
}

export function GuideBody({ markdown }: GuideBodyProps) {
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={useStyles()}>
      {markdown}
    </Markdown>
  );
}

const useStyles = themedStyles((palette) => ({
  body: { ...TYPE.body, color: palette.text },
  heading2: { ...TYPE.strong, marginBottom: SPACE.xs, marginTop: SPACE.md },
  paragraph: { marginBottom: SPACE.sm, marginTop: 0 },
  strong: { fontFamily: FONTS.semibold, fontWeight: 'normal' },
  list_item: { marginBottom: SPACE.sm },
  bullet_list_icon: { marginLeft: 0, marginRight: SPACE.sm },
}));
