import { useEffect, useRef } from 'react';
import { type ScrollView } from 'react-native';
import Countdown from '../components/battle/Countdown';
import OpenQuestion from '../components/battle/OpenQuestion';
import RoomHeader from '../components/battle/RoomHeader';
import Scoreboard from '../components/battle/Scoreboard';
import Button from '../components/Button';
import ConfirmSheet from '../components/ConfirmSheet';
import ErrorNotice from '../components/ErrorNotice';
import OfflineNotice from '../components/OfflineNotice';
import Screen from '../components/Screen';
import Spinner from '../components/Spinner';
import StateMessage from '../components/StateMessage';
import TopBar from '../components/TopBar';
import { useBattleRoom } from '../hooks/battle/useBattleRoom';
import { useRoom } from '../hooks/useRoom';
import type { ScreenProps } from '../navigation/types';

export default function BattleRoomScreen({ navigation }: ScreenProps<'BattleRoom'>) {
  const room = useBattleRoom();
  const { start, bout, question, takeOver } = room;
  const compact = useRoom().isShort;
  const scroll = useRef<ScrollView>(null);
  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [question?.id]);

  if (!start || !bout || room.isElsewhere) {
    return (
      <Screen header={<TopBar leave="close" title="Battle" />}>
        <OfflineNotice consequence="A battle needs a connection." />
        {room.isElsewhere ? (
          <StateMessage
            icon="phone-portrait"
            title="Playing on another device"
            detail="This battle moved to the device that you opened last."
          >
            <ErrorNotice error={takeOver.error} />
            <Button label="Play here" busy={takeOver.isPending} onPress={takeOver.mutate} />
          </StateMessage>
        ) : room.isEmpty ? (
          <StateMessage icon="flash" title="No battle in progress">
            <Button
              label="Find an opponent"
              onPress={() => navigation.popTo('Tabs', { screen: 'BattleTab' })}
            />
          </StateMessage>
        ) : (
          <Spinner />
        )}
      </Screen>
    );
  }

  const header = (
    <>
      <RoomHeader start={start} opponentForfeitsAt={bout.opponentForfeitsAt} />
      <Scoreboard start={start} bout={bout} compact={compact} />
    </>
  );
  return (
    <Screen header={header} scrollRef={scroll}>
      {question ? (
        <OpenQuestion
          question={question}
          bout={bout}
          side={start.side}
          tapped={room.tapped}
          compact={compact}
          onPick={room.answer}
        />
      ) : (
        <Countdown bout={bout} />
      )}
      {room.leaving ? (
        <ConfirmSheet
          title="Leave the battle?"
          detail={`Your opponent wins at once${start.kind === 'ranked' ? ', and your rating drops' : ''}.`}
          confirmLabel="Leave and forfeit"
          cancelLabel="Keep playing"
          {...room.leaving}
        />
      ) : null}
    </Screen>
  );
}
