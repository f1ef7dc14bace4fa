import { useState } from 'react';
import CodeSheet from '../components/battle/CodeSheet';
import InvitationCard from '../components/battle/InvitationCard';
import RecentBattles from '../components/battle/RecentBattles';
import Searching from '../components/battle/Searching';
import Button from '../components/Button';
import TargetTopBar from '../components/catalog/TargetTopBar';
import ErrorNotice from '../components/ErrorNotice';
import Footnote from '../components/Footnote';
import ListRow from '../components/ListRow';
import OfflineNotice from '../components/OfflineNotice';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import SeasonCard from '../components/seasons/SeasonCard';
import TopBar from '../components/TopBar';
import { useSearch } from '../hooks/battle/useSearch';
import { useLearner } from '../hooks/useLearner';
import { useOnline } from '../hooks/useOnline';
import type { ScreenProps } from '../navigation/types';
import { BATTLE_FORMAT } from '../utils/battleWording';

export default function BattleLobbyScreen({ navigation }: ScreenProps<'BattleLobby'>) {
  const { targetCertId, targetCertName } = useLearner();
  const { search, failure, joinQueue, cancel } = useSearch();
  const isOffline = !useOnline();
  const [isTypingCode, setTypingCode] = useState(false);

  const footer = !search && (
    <>
      <ErrorNotice error={failure} />
      <Footnote>{BATTLE_FORMAT} Ranked moves your rating.</Footnote>
      <Row align="stretch">
        <Button
          flex={1}
          kind="secondary"
          icon="flash"
          label="Quick battle"
          disabled={isOffline}
          onPress={() => joinQueue(targetCertId, false)}
        />
        <Button
          flex={1}
          icon="trophy"
          label="Ranked"
          disabled={isOffline}
          onPress={() => joinQueue(targetCertId, true)}
        />
      </Row>
    </>
  );

  return (
    <Screen
      header={
        search ? (
          <TopBar eyebrow={targetCertName} title="Battle" />
        ) : (
          <TargetTopBar title="Battle" />
        )
      }
      footer={footer}
    >
      <OfflineNotice consequence="Battles need a connection." />
      {!search?.wanted.rivalName && <InvitationCard />}
      {search ? (
        <Searching search={search} onCancel={cancel} />
      ) : (
        <>
          <SeasonCard />
          <RowGroup label="With a friend">
            <ListRow
              icon="people"
              title="Challenge a friend"
              detail="Send a code or a link. Unrated."
              onPress={() => navigation.navigate('Challenge')}
            />
            <ListRow icon="keypad" title="Enter a code" onPress={() => setTypingCode(true)} />
          </RowGroup>
          <RecentBattles onOpen={(battleId) => navigation.navigate('BattleResult', { battleId })} />
        </>
      )}
      {isTypingCode && (
        <CodeSheet
          onFound={(code) => navigation.navigate('Challenge', { code })}
          onClose={() => setTypingCode(false)}
        />
      )}
    </Screen>
  );
}
