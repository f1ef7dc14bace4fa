import type { Challenge } from '@certspar/core';
import OwnChallenge from '../components/battle/OwnChallenge';
import Searching from '../components/battle/Searching';
import Button from '../components/Button';
import DataView from '../components/DataView';
import ErrorNotice from '../components/ErrorNotice';
import OfflineNotice from '../components/OfflineNotice';
import Screen from '../components/Screen';
import StateMessage from '../components/StateMessage';
import TopBar from '../components/TopBar';
import { useChallenge } from '../hooks/battle/useChallenge';
import { useSearch } from '../hooks/battle/useSearch';
import type { ScreenProps } from '../navigation/types';
import { BATTLE_FORMAT } from '../utils/battleWording';

export default function ChallengeScreen({ route }: ScreenProps<'Challenge'>) {
  const { source, isOwn } = useChallenge(route.params?.code);
  const { search, failure, acceptChallenge, cancel } = useSearch();

  function content(challenge: Challenge) {
    if (isOwn) return <OwnChallenge challenge={challenge} isWaiting={search !== null} />;
    if (search) return <Searching search={search} onCancel={cancel} />;
    return (
      <StateMessage
        icon="flash"
        hue="opponent"
        title={`${challenge.from.displayName} challenges you`}
        detail={`${BATTLE_FORMAT} The battle is unrated.`}
      >
        <Button label="Accept challenge" onPress={() => acceptChallenge(challenge)} />
      </StateMessage>
    );
  }

  return (
    <Screen header={<TopBar leave="close" eyebrow={source.data?.certName} title="Challenge" />}>
      {source.data && <OfflineNotice consequence="The battle can start once you're back." />}
      <ErrorNotice error={failure} />
      <DataView source={source}>{content}</DataView>
    </Screen>
  );
}
