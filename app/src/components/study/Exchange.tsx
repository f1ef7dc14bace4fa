import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import Spinner from '../Spinner';
import Stack from '../Stack';
import AnswerMarkdown from './AnswerMarkdown';

interface Props {
  text: string;
  answer: string;
  isWriting?: boolean;
}

/** What the learner asked, and the AI's answer so far. */
export default function Exchange({ text, answer, isWriting }: Props) {
  return (
    <Stack gap="sm">
      <View style={styles.asked}>
        <AppText selectable>{text}</AppText>
      </View>
      <Card aria-busy={isWriting}>
        <Row>
          <Icon name="sparkles" size={14} tone="accent" />
          <AppText variant="label" tone="accent" role="heading" grow>
            AI answer
          </AppText>
          {isWriting && <Spinner inline />}
        </Row>
        {answer !== '' && <AnswerMarkdown text={answer} />}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  asked: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.card,
    backgroundColor: theme.washes.accent,
  },
});
