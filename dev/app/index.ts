import { createApp } from '@certspar/app/App';
import { phoneParts } from '@certspar/app/src/config/phoneParts';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createLocalBillingService } from './src/billing/localBillingService';
import BrowserDateInput from './src/browser/BrowserDateInput';
import { browserTokenStore } from './src/browser/browserTokenStore';
import BrowserWebPage from './src/browser/BrowserWebPage';
import { createBrowserPush } from './src/push/browserPush';
import type * as PhonePush from './src/push/phonePush';
import { withReminderBanner } from './src/push/ReminderBanner';

const isBrowser = Platform.OS === 'web';
const browserParts = {
  tokenStore: browserTokenStore,
  DateInput: BrowserDateInput,
  WebPage: BrowserWebPage,
};

// Merely loading expo-notifications makes it complain in a browser.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const loadPhonePush = (): typeof PhonePush => require('./src/push/phonePush');

// A sign-in popup returns to this same page, only to hand its result to the window that opened it.
const isSignInPopup = isBrowser && maybeCompleteAuthSession().type === 'success';

if (!isSignInPopup) {
  const App = createApp({
    ...phoneParts,
    ...(isBrowser && browserParts),
    push: isBrowser ? createBrowserPush() : loadPhonePush().createPhonePush(),
    billing: createLocalBillingService(),
  });
  registerRootComponent(isBrowser ? withReminderBanner(App) : App);
}
