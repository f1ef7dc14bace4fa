import { otherSide, type BattleResult, type ScoredAnswer } from '@certspar/core';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { theme } from '../../constants/theme';
import { useRoom } from '../../hooks/useRoom';
import { roundVerdict } from '../../utils/battleWording';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import Tappable from '../Tappable';

interface Props {
  result: BattleResult;
  onOpen(question: { questionId: string; choiceIndex?: number }): void;
}

const secondsOf = ({ ms }: ScoredAnswer) => (ms / 1_000).toFixed(1);

const spoken = (answer: ScoredAnswer | null) =>
  roundVerdict(answer).label + (answer ? ` in ${secondsOf(answer)} seconds` : '');

export default function Recap({ result: { rounds, players, side }, onOpen }: Props) {
  const { fontScale } = useWindowDimensions();
  const isStacked = useRoom().isNarrow;
  const [subject, column] = isStacked
    ? [styles.wholeLine, styles.share]
    : [styles.share, { width: 92 * fontScale }];
  const rival = otherSide(side);
  const rivalName = players[rival].displayName;

  const cell = (answer: ScoredAnswer | null) => (
    <Row gap="xs" style={column}>
      <Icon name={roundVerdict(answer).icon} size={16} tone={roundVerdict(answer).hue} />
      <AppText
        variant="smallStrong"
        tone={answer?.correct ? 'text' : 'faint'}
        style={styles.points}
      >
        {answer?.points ?? 0}
      </AppText>
      <AppText variant="small" tone="faint">
        {answer ? `${secondsOf(answer)}s` : '—'}
      </AppText>
    </Row>
  );

  if (rounds.length === 0) return null;
  return (
    <Card flush style={styles.card}>
      <Row wrap={isStacked} gap="xs" style={styles.line}>
        <AppText variant="label" role="heading" style={subject}>
          Question recap
        </AppText>
        <AppText variant="label" tone="accent" style={column}>
          You
        </AppText>
        <AppText variant="label" tone="opponent" numberOfLines={1} style={column}>
          {rivalName}
        </AppText>
      </Row>
      {rounds.map(({ questionId, sectionName, answers }, index) => {
        const own = answers[side];
        return (
          <Tappable
            key={questionId}
            aria-label={`Question ${index + 1}, ${sectionName}. You: ${spoken(own)}. ${rivalName}: ${spoken(answers[rival])}. Show the explanation`}
            onPress={() => onOpen({ questionId, ...(own && { choiceIndex: own.choiceIndex }) })}
            style={[styles.line, styles.ruled]}
          >
            <Row wrap={isStacked} gap="xs">
              <Row style={subject}>
                <AppText variant="smallStrong" tone="faint" style={styles.number}>
                  {index + 1}
                </AppText>
                <AppText variant="smallStrong" numberOfLines={2} grow>
                  {sectionName}
                </AppText>
              </Row>
              {cell(own)}
              {cell(answers[rival])}
            </Row>
          </Tappable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: theme.space.lg, paddingRight: theme.space.md },
  line: { minHeight: theme.size.touch, paddingVertical: theme.space.sm, alignContent: 'center' },
  ruled: {
    minHeight: theme.space.huge,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: theme.colors.outline,
  },
  wholeLine: { width: '100%' },
  share: { flex: 1 },
  number: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  points: { minWidth: 26, marginRight: 2, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
