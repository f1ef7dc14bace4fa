import { accuracyOf } from '@certspar/core';
import { useRoom } from '../../hooks/useRoom';
import { minutesAndSeconds, percentOf } from '../../utils/studyWording';
import { counted } from '../../utils/wording';
import AppText from '../AppText';
import Card from '../Card';
import Figure from '../Figure';
import Icon from '../Icon';
import Row from '../Row';
import Rule from '../Rule';
import ScoreRing from '../ScoreRing';
import Stack from '../Stack';

interface Props {
  score: { answered: number; correct: number; ms: number };
  streak: number | undefined;
}

export default function ScoreCard({ score, streak }: Props) {
  const { isNarrow } = useRoom();
  return (
    <Card>
      <Row gap={isNarrow ? 'lg' : 'xl'}>
        <ScoreRing score={score} compact={isNarrow} />
        <Stack gap="md" grow>
          <Row wrap justify="space-between">
            <Figure label="Score" value={`${percentOf(accuracyOf(score))}%`} />
            <Figure label="Time" value={minutesAndSeconds(score.ms)} />
          </Row>
          {streak !== undefined && (
            <>
              <Rule />
              <Row gap="xs">
                <Icon name="flame" size={18} tone="caution" />
                <AppText variant="small" tone="soft">
                  Streak now <AppText variant="smallStrong">{counted(streak, 'day')}</AppText>
                </AppText>
              </Row>
            </>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
