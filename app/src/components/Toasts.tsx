import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { theme, type Hue } from '../constants/theme';
import type { IconName } from './Icon';
import Notice from './Notice';

function drawnAs(hue: Hue, icon: IconName): ToastConfig[string] {
  return function ToastNotice({ text1, isVisible }) {
    return (
      <View aria-hidden={!isVisible} style={styles.gutters}>
        {text1 ? <Notice hue={hue} icon={icon} message={text1} /> : null}
      </View>
    );
  };
}

const LOOKS: ToastConfig = {
  success: drawnAs('right', 'checkmark-circle'),
  error: drawnAs('caution', 'alert-circle'),
  info: drawnAs('accent', 'information-circle'),
};

export default function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={LOOKS} topOffset={top + theme.space.md} visibilityTime={3_000} />;
}

const styles = StyleSheet.create({
  // It lies over the top bar, whose buttons must go on working.
  gutters: { pointerEvents: 'none', alignSelf: 'stretch', paddingHorizontal: theme.space.lg },
});
