import { BATTLE, type BattleStart } from '@certspar/core';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useLeave } from '../../hooks/useLeave';
import { useOnline } from '../../hooks/useOnline';
import { useSocketConnected } from '../../hooks/useSocket';
import { useMsUntil } from '../../hooks/useTicker';
import { KIND_NAMES } from '../../utils/battleWording';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Row from '../Row';
import Stack from '../Stack';

interface Props {
  start: BattleStart;
  opponentForfeitsAt: number | null;
}

function OpponentAway({ forfeitsAt }: { forfeitsAt: number }) {
  const seconds = Math.ceil(useMsUntil(forfeitsAt, BATTLE.forfeitMs) / 1_000);
  return <Notice hue="caution" icon="wifi" message={`Opponent reconnecting… ${seconds} s`} />;
}

/** News of a connection takes the title's place, so that no choice moves under a thumb. */
export default function RoomHeader({ start, opponentForfeitsAt }: Props) {
  const leave = useLeave();
  const [isOnline, isConnected] = [useOnline(), useSocketConnected()];

  function heading() {
    if (!isOnline || !isConnected) {
      return <Notice hue="wrong" icon="cloud-offline" message="You're offline. Reconnecting…" />;
    }
    if (opponentForfeitsAt !== null) return <OpponentAway forfeitsAt={opponentForfeitsAt} />;
    return (
      <Stack style={styles.centred}>
        <AppText variant="label" align="center" maxFontSizeMultiplier={theme.growth.pinned}>
          {KIND_NAMES[start.kind]}
        </AppText>
        <AppText
          variant="heading"
          role="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={theme.growth.pinned}
        >
          {start.certName}
        </AppText>
      </Stack>
    );
  }

  return (
    <Row>
      <IconButton icon="close" label="Leave the battle" onPress={leave} />
      <Stack grow>{heading()}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  centred: { marginRight: theme.size.touch + theme.space.sm },
});
