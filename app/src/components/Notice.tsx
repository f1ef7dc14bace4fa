import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { theme, type Hue } from '../constants/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Row from './Row';

interface Props {
  message: string;
  hue?: Hue;
  icon?: IconName;
  action?: ReactNode;
}

/** A line of news in the flow of a screen. Bad news is also spoken. */
export default function Notice({ message, hue = 'accent', icon, action }: Props) {
  const isError = hue === 'wrong';

  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  return (
    <Row
      role={isError ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: theme.washes[hue] }]}
    >
      <Icon name={icon ?? (isError ? 'alert-circle' : 'information-circle')} size={18} tone={hue} />
      <AppText variant="small" grow>
        {message}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: theme.size.touch,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.control,
  },
});
