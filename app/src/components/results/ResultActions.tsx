import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';
import Footnote from '../Footnote';
import SecondTapShield from '../SecondTapShield';
import Stack from '../Stack';

interface Props {
  missedCount: number;
  onRetry(): void;
  onHome(): void;
}

export default function ResultActions({ missedCount, onRetry, onHome }: Props) {
  const badge = (
    <Stack align="center" justify="center" style={styles.badge}>
      <AppText variant="smallStrong" tone="accent" maxFontSizeMultiplier={theme.growth.pinned}>
        {missedCount}
      </AppText>
    </Stack>
  );
  return (
    <Stack gap="sm">
      {missedCount > 0 && (
        <>
          <Footnote>Retries don&apos;t count toward your weekly limit</Footnote>
          <Button label="Retry wrong only" icon="refresh" trailing={badge} onPress={onRetry} />
        </>
      )}
      <Button
        label="Back to Home"
        kind={missedCount > 0 ? 'secondary' : 'primary'}
        onPress={onHome}
      />
      <SecondTapShield />
    </Stack>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: theme.space.xs,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.onHue,
  },
});
