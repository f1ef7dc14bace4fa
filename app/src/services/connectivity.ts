import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds the network's and the app's state to the two managers that everything else listens to. */
export function watchDevice(): () => void {
  // Left alone, NetInfo polls a third party. Our own calls show soon enough if the server is away.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => {
    stopNetwork();
    appState.remove();
  };
}

/** Calls the listener when the network returns or the app comes to the front. */
export function onComeback(listener: () => void): () => void {
  const whenTrue = (isBack: boolean) => isBack && listener();
  const stops = [onlineManager.subscribe(whenTrue), focusManager.subscribe(whenTrue)];
  return () => stops.forEach((stop) => stop());
}
