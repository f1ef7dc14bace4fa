import { otherSide, type BattleResult } from '@certspar/core';
import { useInvitations, useSearch } from '../../hooks/battle/useSearch';
import { useOnline } from '../../hooks/useOnline';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';
import OfflineNotice from '../OfflineNotice';
import Row from '../Row';
import InvitationCard from './InvitationCard';

interface Props {
  result: BattleResult;
  /** A search for a new opponent has begun. */
  onSearch(): void;
}

/** The ways from a result into another battle. */
export default function NextBattle({ result, onSearch }: Props) {
  const { search, failure, joinQueue, askForRematch, cancel } = useSearch();
  const { invitations } = useInvitations();
  const isOnline = useOnline();
  const hasRival = result.playerIds[otherSide(result.side)] !== null;
  const isBetweenFriends = result.kind === 'friendly' && hasRival;

  function battleAgain() {
    if (isBetweenFriends) return askForRematch(result);
    joinQueue(result.certId, result.kind === 'ranked');
    onSearch();
  }

  if (!isOnline) return <OfflineNotice consequence="Another battle needs a connection." />;
  if (search?.wanted.rivalName) {
    const stop = <Button compact kind="quiet" label="Cancel" onPress={cancel} />;
    return (
      <Notice icon="hourglass" message={`Waiting for ${search.wanted.rivalName}…`} action={stop} />
    );
  }
  if (invitations.length > 0) return <InvitationCard />;
  return (
    <>
      <ErrorNotice error={failure} />
      <Row align="stretch">
        <Button flex={1} icon="flash" label="Battle again" onPress={battleAgain} />
        {hasRival && !isBetweenFriends && (
          <Button flex={1} kind="tinted" label="Rematch" onPress={() => askForRematch(result)} />
        )}
      </Row>
    </>
  );
}
