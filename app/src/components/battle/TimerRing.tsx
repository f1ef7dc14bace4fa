import { BATTLE } from '@certspar/core';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useMsUntil } from '../../hooks/useTicker';
import type { Bout } from '../../store/battle/useBattleStore';
import AppText from '../AppText';
import Ring from '../Ring';
import Stack from '../Stack';

interface Props {
  bout: Bout;
  compact: boolean;
}

const HURRY_SECONDS = 5;

export default function TimerRing({ bout: { phase, phaseEndsAt, questionIndex }, compact }: Props) {
  const isReveal = phase === 'reveal';
  const fullMs = isReveal ? BATTLE.revealMs : BATTLE.questionMs;
  const leftMs = useMsUntil(phase === 'countdown' ? Infinity : phaseEndsAt, fullMs);
  const seconds = Math.ceil(leftMs / 1_000);
  const tone = phase !== 'question' ? 'faint' : seconds <= HURRY_SECONDS ? 'caution' : 'text';
  const comingUp = questionIndex + 1 < BATTLE.questions ? 'Next' : 'End';

  return (
    <Stack accessible role="timer" aria-label={`${seconds} seconds left`}>
      <Ring
        share={leftMs / fullMs}
        size={compact ? 72 : 104}
        thickness={compact ? 6 : 8}
        tone={tone}
      >
        <AppText variant={compact ? 'figure' : 'figureTimer'} tone={tone} allowFontScaling={false}>
          {seconds}
        </AppText>
        <AppText variant="label" allowFontScaling={false} style={styles.unit}>
          {isReveal ? comingUp : 'Sec'}
        </AppText>
      </Ring>
    </Stack>
  );
}

const styles = StyleSheet.create({
  unit: { marginTop: -theme.space.xs },
});
