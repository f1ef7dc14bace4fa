import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';
import Stack from '../Stack';

interface Props {
  count: number;
  onPress(): void;
}

export default function RetryButton({ count, onPress }: Props) {
  const badge = (
    <Stack align="center" justify="center" style={styles.badge}>
      <AppText variant="smallStrong" tone="accent">
        {count}
      </AppText>
    </Stack>
  );
  return (
    <>
      <AppText variant="small" tone="faint" align="center">
        Retries don’t count toward your weekly limit
      </AppText>
      <Button label="Retry wrong only" icon="refresh" trailing={badge} onPress={onPress} />
    </>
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
