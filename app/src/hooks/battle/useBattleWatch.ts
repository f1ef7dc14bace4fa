import type { BattleResult, BattleStart, InvitationList } from '@certspar/core';
import { StackActions } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { isShowing, navigationRef } from '../../navigation/ref';
import { queryClient } from '../../services/queryClient';
import { onSocketEvent } from '../../services/socket';
import { liveBattleId, useBattleStore } from '../../store/battle/useBattleStore';
import { useSearchStore } from '../../store/battle/useSearchStore';
import { signalBattleStart } from '../../utils/feedback';
import { toast } from '../../utils/toast';
import { battleResultKey } from './useBattleResults';

/** One battle screen takes another's place, but goes on top of anything else, which stays as it was. */
function show(name: 'BattleRoom' | 'BattleResult', params?: object) {
  const move = isShowing('BattleRoom', 'BattleResult', 'Challenge') ? 'replace' : 'push';
  Keyboard.dismiss();
  navigationRef.dispatch(StackActions[move](name, params));
}

function onStart(start: BattleStart) {
  useSearchStore.setState({ search: null, failure: null });
  useBattleStore.getState().receiveStart(start);
  if (!isShowing('BattleRoom')) show('BattleRoom');
}

function onEnd(result: BattleResult) {
  // A battle moves the streak, the review queue, the history and the rankings.
  void queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.isPublic });
  queryClient.setQueryData(battleResultKey(result.battleId), result);
  useBattleStore.getState().receiveEnd(result);
}

function onInvitations({ items }: InvitationList) {
  const known = useSearchStore.getState().invitations.map(({ from }) => from.id);
  const fresh = items.find(({ from }) => !known.includes(from.id));
  useSearchStore.setState({ invitations: items });
  if (fresh && !isShowing('BattleLobby', 'BattleRoom', 'BattleResult', 'Challenge')) {
    toast('info', `${fresh.from.displayName} wants to battle. Open the Battle tab to accept.`);
  }
}

function listen(): () => void {
  const [battle, search] = [useBattleStore.getState(), useSearchStore.getState()];
  const stops = [
    onSocketEvent('connect', () => {
      if (focusManager.isFocused()) void search.send();
      // A failure means that the connection has gone again, and the next one asks anew.
      if (liveBattleId(useBattleStore.getState())) battle.claimSeat().catch(() => {});
    }),
    onSocketEvent('disconnect', () => onInvitations({ items: [] })),
    onSocketEvent('invitation:list', onInvitations),
    onSocketEvent('queue:status', search.receiveStatus),
    onSocketEvent('queue:closed', search.receiveClosed),
    onSocketEvent('battle:start', onStart),
    onSocketEvent('battle:question', battle.receiveQuestion),
    onSocketEvent('battle:progress', battle.receiveProgress),
    onSocketEvent('battle:replaced', battle.receiveReplaced),
    onSocketEvent('battle:end', onEnd),
    // Nobody should be paired while they are in another app.
    focusManager.subscribe((isInFront) => void (isInFront ? search.send() : search.pause())),
  ];
  return () => {
    stops.forEach((stop) => stop());
    useBattleStore.setState(useBattleStore.getInitialState());
    useSearchStore.setState(useSearchStore.getInitialState());
  };
}

/** Follows the learner's battle, and brings up its room and its result from any screen. */
export function useBattleWatch(): void {
  const liveId = useBattleStore(liveBattleId);
  const endedId = useBattleStore((battle) => battle.endedId);

  useEffect(() => listen(), []);

  useEffect(() => {
    if (liveId) signalBattleStart();
  }, [liveId]);

  // After a render, by which time the room has stopped guarding its exits.
  useEffect(() => {
    if (endedId) show('BattleResult', { battleId: endedId });
  }, [endedId]);
}
