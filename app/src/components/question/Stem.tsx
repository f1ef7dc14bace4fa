import { StyleSheet } from 'react-native';
import { theme, type TextVariant } from '../../constants/theme';
import AppText from '../AppText';

interface Props {
  text: string;
  /** The size of a stem that is not a passage. */
  variant?: TextVariant;
}

/** Beyond this many characters, a stem is a passage and is set for reading. */
const PASSAGE_LENGTH = 240;
const CODE_SIGNS = /^[ \t]+\S|\w\(|[={}]|;$/m;

/** A question's text, exactly as written. Code below its first line is set in a fixed width. */
export default function Stem({ text, variant = 'question' }: Props) {
  const [opening = '', ...lines] = text.split('\n');
  const rest = lines.join('\n');
  const isCode = CODE_SIGNS.test(rest);
  const isPassage = (isCode ? opening : text).length > PASSAGE_LENGTH;
  return (
    <AppText
      variant={isPassage ? 'heading' : variant}
      role="heading"
      style={isPassage && styles.passage}
    >
      {isCode ? `${opening}\n` : text}
      {isCode && <AppText style={styles.code}>{rest}</AppText>}
    </AppText>
  );
}

const styles = StyleSheet.create({
  passage: { fontWeight: '500', lineHeight: 24 },
  code: { fontFamily: theme.codeFont },
});
