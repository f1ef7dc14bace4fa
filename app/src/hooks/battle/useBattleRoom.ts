import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { sendLeave } from '../../services/battles';
import { liveBattleId, useBattleStore } from '../../store/battle/useBattleStore';
import { roundVerdict } from '../../utils/battleWording';
import { signalVerdict } from '../../utils/feedback';
import { useLeaveGuard } from '../useLeaveGuard';
import { useSocketConnected } from '../useSocket';

function useVerdictFeedback(): void {
  const { start, bout } = useBattleStore();
  const answer = start && bout?.reveal ? bout.reveal.answers[start.side] : undefined;
  const words = answer === undefined ? null : roundVerdict(answer).label;
  const isRight = Boolean(answer?.correct);
  useEffect(() => {
    if (words) signalVerdict(isRight, words);
  }, [words, isRight]);
}

export function useBattleRoom() {
  const battle = useBattleStore();
  const { start, bout, asked, tapped, isElsewhere, answer, claimSeat } = battle;
  const isConnected = useSocketConnected();
  const liveId = liveBattleId(battle);
  const wayOut = useLeaveGuard(Boolean(liveId) && !isElsewhere);
  const forfeit = useMutation({ mutationFn: sendLeave });
  const takeOver = useMutation({ mutationFn: claimSeat });
  // A link can open the room with no battle behind it.
  const { data: hasSeat } = useQuery({
    queryKey: ['battle-seat'],
    queryFn: claimSeat,
    enabled: isConnected && !start,
    gcTime: 0,
  });
  useVerdictFeedback();

  const isCurrent = asked !== null && asked.questionIndex === bout?.questionIndex;
  return {
    start,
    bout,
    question: isCurrent ? asked.question : null,
    tapped: isCurrent ? tapped : null,
    answer,
    isElsewhere,
    isEmpty: !start && hasSeat === false,
    takeOver,
    /** The props of the sheet that asks before a forfeit, while it is up. */
    leaving: wayOut &&
      liveId && {
        busy: forfeit.isPending,
        error: forfeit.error,
        // Without a connection there is nobody to tell, and staying away forfeits by itself.
        onConfirm: isConnected ? () => forfeit.mutate(liveId) : wayOut.onConfirm,
        onCancel: wayOut.onCancel,
      },
  };
}
