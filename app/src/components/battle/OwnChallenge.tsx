import { CHALLENGE_CODE, type Challenge } from '@certspar/core';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useChallengeSharing } from '../../hooks/battle/useChallenge';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Row from '../Row';
import Spinner from '../Spinner';
import Stack from '../Stack';

interface Props {
  challenge: Challenge;
  isWaiting: boolean;
}

export default function OwnChallenge({ challenge, isWaiting }: Props) {
  const { share, copy } = useChallengeSharing(challenge);
  return (
    <>
      <Stack gap="xl" justify="center" style={styles.area}>
        <Card aria-label={`Your code: ${[...challenge.code].join(' ')}`} style={styles.ticket}>
          <AppText variant="label">Your code</AppText>
          <AppText variant="figureLarge" tone="accent" selectable style={styles.code}>
            {challenge.code}
          </AppText>
          <AppText variant="small" tone="soft" align="center">
            Your friend opens your link, or enters this on their Battle tab. It works for{' '}
            {CHALLENGE_CODE.hours} hours, and the battle is unrated.
          </AppText>
        </Card>
        {isWaiting && (
          <Row role="status" justify="center">
            <Spinner inline />
            <AppText tone="soft">Waiting for your friend…</AppText>
          </Row>
        )}
      </Stack>
      <Stack gap="sm">
        <Button label="Share link" icon="share-outline" onPress={share} />
        <Button label="Copy invitation" kind="secondary" icon="copy-outline" onPress={copy} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  ticket: { alignItems: 'center', paddingVertical: theme.space.xxl },
  code: { letterSpacing: theme.space.sm },
});
