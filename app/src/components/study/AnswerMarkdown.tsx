import { StyleSheet } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { theme } from '../../constants/theme';

interface Props {
  text: string;
}

// An address that a model chose is never loaded or opened. It stays plain text, as does any HTML.
const parser = MarkdownIt({ html: false }).disable(['image', 'link', 'autolink', 'reference']);

export default function AnswerMarkdown({ text }: Props) {
  return (
    <Markdown markdownit={parser} style={styles}>
      {text}
    </Markdown>
  );
}

const { colors, radius, space, type } = theme;
const outlined = { borderColor: colors.outline };
const code = { fontFamily: theme.codeFont, fontSize: type.small.fontSize };
const codeBlock = {
  ...code,
  ...outlined,
  backgroundColor: colors.inset,
  borderRadius: radius.badge,
};
const listMarker = { marginLeft: 0, marginRight: space.sm, color: colors.soft };

const styles = StyleSheet.create({
  body: { ...type.body, color: colors.text, gap: space.sm },
  paragraph: { marginTop: 0, marginBottom: 0 },
  textgroup: { maxWidth: '100%' },
  heading1: type.question,
  heading2: type.heading,
  heading3: type.heading,
  heading4: type.bodyStrong,
  heading5: type.bodyStrong,
  heading6: type.bodyStrong,
  hr: { backgroundColor: colors.outline },
  blockquote: { ...outlined, backgroundColor: colors.inset, marginLeft: 0, padding: space.sm },
  bullet_list_icon: listMarker,
  ordered_list_icon: listMarker,
  code_inline: { ...code, backgroundColor: colors.raised, borderWidth: 0, padding: 0 },
  code_block: codeBlock,
  fence: codeBlock,
  table: outlined,
  tr: outlined,
});
