import { createApp } from '@certspar/app/App';
import { phoneParts } from '@certspar/app/src/config/phoneParts';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createLocalBillingService } from './src/billing/localBillingService';
import BrowserDateInput from './src/browser/BrowserDateInput';
import { browserTokenStore } from './src/browser/browserTokenStore';
import BrowserWebPage from './src/browser/BrowserWebPage';
import { createLocalPush } from './src/push/localPush';

const isBrowser = Platform.OS === 'web';
const browserParts = {
  tokenStore: browserTokenStore,
  DateInput: BrowserDateInput,
  WebPage: BrowserWebPage,
};

// A sign-in popup returns to this same page, only to hand its result to the window that opened it.
const isSignInPopup = isBrowser && maybeCompleteAuthSession().type === 'success';

if (!isSignInPopup) {
  registerRootComponent(
    createApp({
      ...phoneParts,
      ...(isBrowser && browserParts),
      push: createLocalPush(),
      billing: createLocalBillingService(),
    }),
  );
}
