import { StyleSheet, View } from 'react-native';
import { theme, type Hue } from '../../constants/theme';
import AppText from '../AppText';
import Icon, { type IconName } from '../Icon';
import Row from '../Row';
import Stack from '../Stack';
import Tappable from '../Tappable';

interface Props {
  /** A new id makes new buttons, so a finger still down on one question cannot answer the next. */
  question: { id: string; choices: readonly string[] };
  pickedIndex: number | null;
  /** Null while the key is still hidden. */
  correctIndex: number | null;
  onPick?(choiceIndex: number): void;
  /** The taller buttons of a battle. */
  large?: boolean;
}

interface Mark {
  hue: Hue;
  icon: IconName;
  note: string;
}

const CORRECT: Mark = { hue: 'right', icon: 'checkmark', note: 'Correct answer' };
const MISTAKEN: Mark = { hue: 'wrong', icon: 'close', note: 'Your answer' };
const LOCKED: Mark = { hue: 'accent', icon: 'lock-closed', note: 'Your answer' };

/** The four answers, for every mode. */
export default function Choices({ question, pickedIndex, correctIndex, onPick, large }: Props) {
  const isClosed = pickedIndex !== null || correctIndex !== null;

  function markOf(index: number): Mark | undefined {
    if (index === correctIndex) return CORRECT;
    if (index !== pickedIndex) return undefined;
    return correctIndex === null ? LOCKED : MISTAKEN;
  }

  return (
    <Stack key={question.id} gap="sm" role="group" aria-label="Choices">
      {question.choices.map((text, index) => {
        const letter = 'ABCD'.charAt(index);
        const mark = markOf(index);
        const isDimmed = isClosed && !mark;
        return (
          <Tappable
            key={letter}
            aria-label={`${letter}: ${text}${mark ? `. ${mark.note}` : ''}`}
            disabled={isClosed || !onPick}
            onPress={() => onPick?.(index)}
            style={[
              styles.choice,
              large && styles.large,
              isDimmed && styles.dimmed,
              mark && {
                borderColor: theme.colors[mark.hue],
                backgroundColor: theme.washes[mark.hue],
              },
            ]}
          >
            <View style={[styles.badge, mark && { backgroundColor: theme.colors[mark.hue] }]}>
              {mark ? (
                <Icon name={mark.icon} size={18} tone="onHue" />
              ) : (
                <AppText
                  variant="smallStrong"
                  tone="soft"
                  maxFontSizeMultiplier={theme.growth.display}
                >
                  {letter}
                </AppText>
              )}
            </View>
            <Row grow wrap gap="xs" justify="space-between">
              <AppText variant="heading" tone={isDimmed ? 'faint' : 'text'}>
                {text}
              </AppText>
              {mark && (
                <AppText variant="smallStrong" tone={mark.hue}>
                  {mark.note}
                </AppText>
              )}
            </Row>
          </Tappable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    minHeight: theme.size.control,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderWidth: 1,
    borderColor: theme.colors.outlineStrong,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.card,
  },
  large: { minHeight: theme.size.control + theme.space.xs },
  dimmed: { borderColor: theme.colors.outline, backgroundColor: theme.colors.inset },
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.badge,
    backgroundColor: theme.colors.raised,
  },
});
