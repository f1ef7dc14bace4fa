import { accuracyOf } from '@certspar/core';
import { theme } from '../constants/theme';
import AppText from './AppText';
import Ring from './Ring';
import Stack from './Stack';

interface Props {
  score: { answered: number; correct: number };
  compact?: boolean;
}

export default function ScoreRing({ score, compact }: Props) {
  return (
    <Stack accessible role="group" aria-label={`${score.correct} of ${score.answered} right`}>
      <Ring share={accuracyOf(score)} size={compact ? 96 : 136} thickness={compact ? 8 : 11}>
        <AppText variant={compact ? 'figureLarge' : 'figureHuge'}>{score.correct}</AppText>
        <AppText variant="label" maxFontSizeMultiplier={theme.growth.display}>
          of {score.answered}
        </AppText>
      </Ring>
    </Stack>
  );
}
