import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../config/parts';
import { theme } from '../constants/theme';

export default function PhoneWebPage({ url, title, onMessage, onError }: WebPageProps) {
  const { origin } = new URL(url);
  return (
    <WebView
      aria-label={title}
      source={{ uri: url }}
      onMessage={({ nativeEvent }) => {
        if (new URL(nativeEvent.url).origin === origin) onMessage(nativeEvent.data);
      }}
      onError={() => onError()}
      onHttpError={() => onError()}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: theme.colors.page },
});
