import { BATTLE } from '@certspar/core';
import { useMsUntil } from '../../hooks/useTicker';
import type { Bout } from '../../store/battle/useBattleStore';
import { BATTLE_FORMAT } from '../../utils/battleWording';
import AppText from '../AppText';
import Stack from '../Stack';

interface Props {
  bout: Bout;
}

/** Fills the room before the first question, and after a return between two questions. */
export default function Countdown({ bout }: Props) {
  const seconds = Math.ceil(useMsUntil(bout.phaseEndsAt, BATTLE.countdownMs) / 1_000);
  const isFirst = bout.phase === 'countdown';
  return (
    <Stack grow gap="sm" align="center" justify="center">
      <AppText variant="label" tone="accent" role="heading">
        {isFirst ? 'Get ready' : "You're back"}
      </AppText>
      <AppText variant="figureHuge" aria-live="polite">
        {Math.max(1, seconds)}
      </AppText>
      <AppText tone="soft" align="center">
        {isFirst ? `${BATTLE_FORMAT}\nBe right, then be quick.` : 'The battle goes on in a moment.'}
      </AppText>
    </Stack>
  );
}
