// What a phone's system does to the app.
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { navigationRef } from '../src/navigation/ref';

export function openLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(async () => listener({ url: `certspar://${path}` }));
}

/** Android's back button, or what iOS's swipe from the edge comes to. */
export function goBack() {
  return act(async () => {
    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
    else navigationRef.goBack();
  });
}
