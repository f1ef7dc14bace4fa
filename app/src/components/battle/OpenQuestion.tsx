import { BATTLE, pointsWith, type BattleQuestion, type Side } from '@certspar/core';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useMsUntil } from '../../hooks/useTicker';
import type { Bout } from '../../store/battle/useBattleStore';
import { roundVerdict } from '../../utils/battleWording';
import AppText from '../AppText';
import Footnote from '../Footnote';
import Pill from '../Pill';
import Choices from '../question/Choices';
import Stem from '../question/Stem';
import Row from '../Row';
import Stack from '../Stack';

interface Props {
  question: BattleQuestion['question'];
  bout: Bout;
  side: Side;
  tapped: number | null;
  compact: boolean;
  onPick(choiceIndex: number): void;
}

const LONG_STEM = 110;

function Worth({ closesAt }: { closesAt: number }) {
  const leftMs = useMsUntil(closesAt, BATTLE.questionMs);
  if (leftMs === 0) return <Pill icon="time" label="Time is up" />;
  return <Pill hue="caution" icon="flash" label={`Worth ${pointsWith(leftMs)} now`} />;
}

function Badge({ bout, side, tapped }: Props) {
  if (bout.reveal) return <Pill {...roundVerdict(bout.reveal.answers[side])} />;
  if (bout.ownChoice !== null) return <Pill hue="accent" icon="lock-closed" label="Locked in" />;
  if (tapped !== null) return <Pill icon="arrow-up" label="Sending…" />;
  return <Worth closesAt={bout.phaseEndsAt} />;
}

function hintFor({ bout: { reveal, ownChoice }, tapped }: Props): string {
  if (reveal && ownChoice === null && tapped !== null) return "Your answer didn't arrive in time.";
  if (reveal) return 'Explanations come with the result.';
  if (ownChoice !== null) return 'Waiting for your opponent.';
  return 'Your first tap is final. Faster answers score more.';
}

export default function OpenQuestion(props: Props) {
  const { question, bout, tapped, compact, onPick } = props;
  const isLong = question.stem.length > LONG_STEM;
  return (
    <Stack gap={compact ? 'sm' : 'md'} style={[styles.fill, !compact && styles.apart]}>
      <Row wrap justify="space-between">
        <AppText variant="label" tone="accent" maxFontSizeMultiplier={theme.growth.pinned}>
          Question {bout.questionIndex + 1} of {BATTLE.questions}
        </AppText>
        <Badge {...props} />
      </Row>
      <Stack aria-live="polite" style={styles.fill}>
        <Stem
          text={question.stem}
          variant={compact ? 'heading' : isLong ? 'question' : 'headline'}
        />
      </Stack>
      <Choices
        large={!compact}
        question={question}
        pickedIndex={bout.ownChoice ?? (bout.reveal ? null : tapped)}
        correctIndex={bout.reveal?.correctIndex ?? null}
        onPick={onPick}
      />
      <Footnote numberOfLines={compact ? undefined : 1}>{hintFor(props)}</Footnote>
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 0 },
  // The last line may use the room that other screens keep under their content.
  apart: { marginTop: theme.space.sm, marginBottom: -theme.space.xl },
});
