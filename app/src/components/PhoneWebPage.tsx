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
        // Android names only the sender's origin, which for a sandboxed frame is no URL at all.
        if (`${nativeEvent.url}/`.startsWith(`${origin}/`)) onMessage(nativeEvent.data);
      }}
      onError={() => onError()}
      onHttpError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: theme.colors.page },
});
