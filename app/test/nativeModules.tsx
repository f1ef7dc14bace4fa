// Stand-ins for what only a phone has, loaded before every test file.
delete process.env.EXPO_PUBLIC_API_URL;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-linking', () => ({
  createURL: (path) => `certspar://${path.replace(/^\//, '')}`,
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'UTC' }] }));
jest.mock('expo-crypto', () => {
  const { createHash, getRandomValues, randomUUID } = jest.requireActual('node:crypto');
  const digestStringAsync = async (algorithm, text, { encoding = 'hex' } = {}) =>
    createHash(algorithm).update(text).digest(encoding);
  return { ...jest.requireActual('expo-crypto'), digestStringAsync, getRandomValues, randomUUID };
});
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const saved = { uri: 'file:///small.jpg', width: 1_200, height: 1_600, base64: '/9j/' };
  const editor = { resize: jest.fn(), renderAsync: async () => ({ saveAsync: async () => saved }) };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => editor } };
});
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('socket.io-client', () => ({ io: () => jest.requireActual('./fakeSocket').fakeSocket }));
