import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useSocketConnected } from '../../hooks/useSocket';
import { useTicker } from '../../hooks/useTicker';
import type { Search } from '../../store/battle/useSearchStore';
import { KIND_NAMES } from '../../utils/battleWording';
import { minutesAndSeconds } from '../../utils/studyWording';
import AppText from '../AppText';
import Button from '../Button';
import BankWait from '../question/BankWait';
import Ring from '../Ring';
import Row from '../Row';
import Spinner from '../Spinner';
import Stack from '../Stack';

interface Props {
  search: Search;
  onCancel(): void;
}

const ASK_AFTER_MS = 30_000;

export default function Searching({ search: { wanted, startedAt, bank }, onCancel }: Props) {
  const now = useTicker(250);
  const [renewedAt, setRenewedAt] = useState(0);
  const isConnected = useSocketConnected();
  const patience = (now - Math.max(startedAt, renewedAt)) / ASK_AFTER_MS;
  const isAsking = patience >= 1 && !bank;
  const queueKind = wanted.event === 'queue:join' && (wanted.payload.ranked ? 'ranked' : 'quick');

  function words(): [title: string, detail: string] {
    if (!isConnected) return ['Reconnecting…', 'The search goes on once Certspar can be reached.'];
    if (isAsking) return ['No opponent yet', 'Keep waiting, or cancel and challenge a friend.'];
    const title = wanted.rivalName ? `Waiting for ${wanted.rivalName}…` : 'Finding an opponent…';
    return [title, 'You can look around meanwhile. The battle opens by itself.'];
  }
  const [title, detail] = words();

  return (
    <>
      {bank ? (
        <BankWait status={bank} onRetry={onCancel} />
      ) : (
        <Stack gap="sm" align="center" justify="center" style={styles.area}>
          <Ring share={Math.min(1, patience)} size={theme.size.roundButton} thickness={8}>
            <AppText variant="figureLarge" role="timer">
              {minutesAndSeconds(Math.max(0, now - startedAt))}
            </AppText>
          </Ring>
          <Row style={styles.kind}>
            <Spinner inline />
            <AppText variant="label" tone="accent">
              {KIND_NAMES[queueKind || 'friendly']}
            </AppText>
          </Row>
          <AppText variant="headline" role="heading" align="center" aria-live="polite">
            {title}
          </AppText>
          <AppText tone="soft" align="center">
            {detail}
          </AppText>
        </Stack>
      )}
      <Stack gap="sm">
        {isAsking && <Button label="Keep waiting" onPress={() => setRenewedAt(now)} />}
        <Button label="Cancel" kind="secondary" onPress={onCancel} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, paddingHorizontal: theme.space.lg },
  kind: { marginTop: theme.space.md },
});
