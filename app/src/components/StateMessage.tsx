import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { theme, type Hue } from '../constants/theme';
import { useRoom } from '../hooks/useRoom';
import AppText from './AppText';
import Button from './Button';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import Stack from './Stack';

interface Props {
  icon: IconName;
  hue?: Hue;
  title: string;
  detail?: string;
  onRetry?(): void;
  /** What else to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show: empty, failed, offline or at a limit. */
export default function StateMessage({ icon, hue, title, detail, onRetry, children }: Props) {
  const { isCrowded } = useRoom();
  return (
    <Stack gap="md" align="center" justify="center" style={styles.area}>
      {!isCrowded && <IconTile icon={icon} hue={hue} size={64} />}
      <AppText variant="question" align="center" role="heading">
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText tone="soft" align="center">
          {detail}
        </AppText>
      )}
      <Stack gap="sm" style={styles.actions}>
        {onRetry && <Button label="Try again" kind="secondary" icon="refresh" onPress={onRetry} />}
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, padding: theme.space.lg },
  actions: { alignSelf: 'stretch', marginTop: theme.space.xs },
});
