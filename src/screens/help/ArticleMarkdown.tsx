import { StyleSheet, View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { AppText } from '../../components/common/AppText';
import { radii, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';

interface ArticleMarkdownProps {
  markdown: string;
  onLinkPress: (href: string) => void;
}

/** Renders the headings, paragraphs, lists, bold text, links and quotes of a help article. */
export function ArticleMarkdown({ markdown, onLinkPress }: ArticleMarkdownProps) {
  const palette = usePalette();

  const rules: RenderRules = {
    textgroup: (node, children, [parent]) =>
      parent?.type.startsWith('heading') ? (
        <AppText key={node.key} role="heading" variant="heading">
          {children}
        </AppText>
      ) : (
        <AppText key={node.key}>{children}</AppText>
      ),
    strong: (node, children) => (
      <AppText key={node.key} weight="semibold">
        {children}
      </AppText>
    ),
    link: (node, children) => (
      <AppText
        key={node.key}
        role="link"
        color="accent"
        weight="medium"
        style={styles.link}
        onPress={() => onLinkPress(node.attributes.href)}
      >
        {children}
      </AppText>
    ),
    list_item: (node, children, [list]) => (
      <View key={node.key} style={styles.listItem}>
        <AppText color="secondaryText" isTabular>
          {list?.type === 'ordered_list' ? `${node.index + 1}.` : '•'}
        </AppText>
        <View style={styles.listItemContent}>{children}</View>
      </View>
    ),
    blockquote: (node, children) => (
      <View key={node.key} style={[styles.quote, { backgroundColor: palette.tints.accent }]}>
        {children}
      </View>
    ),
    // The default rule would fetch an image from any host.
    image: () => null,
  };

  return (
    <Markdown rules={rules} style={blockStyles} mergeStyle={false}>
      {markdown}
    </Markdown>
  );
}

/** The keys are the library's node types. */
const blockStyles = StyleSheet.create({
  body: { gap: spacing.md },
  heading2: { marginTop: spacing.md },
  bullet_list: { gap: spacing.sm },
  ordered_list: { gap: spacing.sm },
});

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  listItemContent: { flex: 1 },
  quote: { padding: spacing.md, borderRadius: radii.control },
});
