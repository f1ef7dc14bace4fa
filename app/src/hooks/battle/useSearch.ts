import { otherSide, type BattleStart, type Challenge, type Invitation } from '@certspar/core';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { sendDecline } from '../../services/battles';
import { useSearchStore } from '../../store/battle/useSearchStore';

const forgetFailureOnLeaving = () => () => useSearchStore.setState({ failure: null });

/** The search for an opponent, and each way to start one. */
export function useSearch() {
  const { search, failure, start, cancel } = useSearchStore();
  useFocusEffect(forgetFailureOnLeaving);
  return {
    search,
    failure,
    cancel,
    joinQueue(certId: string, ranked: boolean) {
      start({ event: 'queue:join', payload: { certId, ranked } });
    },
    acceptChallenge({ code, from }: Challenge) {
      start({ event: 'challenge:join', payload: { code }, rivalName: from.displayName });
    },
    askForRematch({ battleId, players, side }: BattleStart) {
      const rivalName = players[otherSide(side)].displayName;
      start({ event: 'battle:rematch', payload: { battleId }, rivalName });
    },
  };
}

export function useInvitations() {
  const { invitations, start } = useSearchStore();
  const decline = useMutation({ mutationFn: ({ from }: Invitation) => sendDecline(from.id) });
  function accept({ from: { id, displayName } }: Invitation) {
    start({ event: 'invitation:accept', payload: { fromId: id }, rivalName: displayName });
  }
  return { invitations, accept, decline };
}
