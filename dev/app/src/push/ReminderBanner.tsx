import AppText from '@certspar/app/src/components/AppText';
import Button from '@certspar/app/src/components/Button';
import Card from '@certspar/app/src/components/Card';
import IconButton from '@certspar/app/src/components/IconButton';
import IconTile from '@certspar/app/src/components/IconTile';
import Row from '@certspar/app/src/components/Row';
import Stack from '@certspar/app/src/components/Stack';
import { theme } from '@certspar/app/src/constants/theme';
import { useEffect, useState, type ComponentType } from 'react';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { BANNER_EVENTS } from './browserPush';
import { REMINDER } from './reminder';

/** Stands above the app, as a notification does, but covers none of it. */
function ReminderBanner() {
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(BANNER_EVENTS.shown, setShown);
    return () => subscription.remove();
  }, []);
  if (!isShown) return null;

  function answer() {
    setShown(false);
    DeviceEventEmitter.emit(BANNER_EVENTS.answered);
  }

  return (
    <Card aria-label="Notification" style={styles.banner}>
      <Row gap="md">
        <IconTile icon="notifications" hue="caution" />
        <Stack grow>
          <AppText variant="heading">{REMINDER.title}</AppText>
          <AppText variant="small" tone="soft">
            {REMINDER.body}
          </AppText>
        </Stack>
        <IconButton icon="close" label="Dismiss" onPress={() => setShown(false)} />
      </Row>
      <Button label={REMINDER.action} compact onPress={answer} />
    </Card>
  );
}

export function withReminderBanner(App: ComponentType) {
  return function Preview() {
    return (
      <Stack grow>
        <ReminderBanner />
        <App />
      </Stack>
    );
  };
}

const styles = StyleSheet.create({
  banner: { margin: theme.space.sm, backgroundColor: theme.colors.raised },
});
