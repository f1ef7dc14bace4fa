import { BATTLE, type Side } from '@certspar/core';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { theme, type Hue, type Tone } from '../../constants/theme';
import type { Bout } from '../../store/battle/useBattleStore';
import { roundVerdict } from '../../utils/battleWording';
import AppText from '../AppText';
import Row from '../Row';

interface Props {
  name: string;
  hue: Hue;
  side: Side;
  bout: Bout;
  isAway?: boolean;
}

const QUESTIONS = Array.from({ length: BATTLE.questions }, (_, index) => index);

function statusOf({ bout, side, isAway }: Props): { label: string; hue: Tone } {
  if (bout.reveal) return roundVerdict(bout.reveal.answers[side]);
  if (bout.answered[side]) return { label: 'Answered', hue: 'text' };
  if (isAway) return { label: 'Away', hue: 'caution' };
  return { label: bout.phase === 'countdown' ? 'Ready' : 'Choosing', hue: 'faint' };
}

/** One player's way through the questions. */
export default function ProgressLane(props: Props) {
  const { name, hue, side, bout } = props;
  const status = statusOf(props);
  const done = bout.questionIndex + (bout.reveal || bout.answered[side] ? 1 : 0);
  const isAnimated = !useReducedMotion();
  const color = theme.colors[hue];

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`${name}: ${status.label}`}
      aria-valuemin={0}
      aria-valuemax={BATTLE.questions}
      aria-valuenow={done}
    >
      <AppText
        variant="smallStrong"
        tone={hue}
        numberOfLines={1}
        maxFontSizeMultiplier={theme.growth.pinned}
        style={styles.words}
      >
        {name}
      </AppText>
      <Row grow gap="xs">
        {QUESTIONS.map((index) => (
          <Bar
            key={index}
            progress={index < done ? 1 : 0}
            animated={isAnimated}
            animationType="timing"
            animationConfig={{ duration: theme.motion.bar }}
            width={null}
            height={theme.size.bar}
            borderWidth={0}
            color={color}
            unfilledColor={theme.colors.outline}
            style={styles.segment}
          >
            {bout.phase === 'question' && index === bout.questionIndex && (
              <View style={[StyleSheet.absoluteFill, styles.open, { borderColor: color }]} />
            )}
          </Bar>
        ))}
      </Row>
      <AppText
        variant={status.hue === 'faint' ? 'small' : 'smallStrong'}
        tone={status.hue}
        align="right"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.words}
      >
        {status.label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { width: 78 },
  segment: { flex: 1 },
  open: { borderWidth: 1.5, borderRadius: theme.radius.full },
});
