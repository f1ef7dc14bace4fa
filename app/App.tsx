import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashGuard from './src/components/CrashGuard';
import StartUp from './src/components/StartUp';
import Toasts from './src/components/Toasts';
import { installParts, type AppParts } from './src/config/parts';
import { theme } from './src/constants/theme';
import AppNavigation from './src/navigation/AppNavigation';
import { queryClient } from './src/services/queryClient';

export function createApp(parts: AppParts) {
  installParts(parts);
  void preventAutoHideAsync();

  return function App() {
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="light" />
            <CrashGuard>
              <StartUp>
                <AppNavigation />
              </StartUp>
            </CrashGuard>
            <Toasts />
          </QueryClientProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: theme.colors.page },
});
