import PhoneDateInput from '../components/PhoneDateInput';
import PhoneWebPage from '../components/PhoneWebPage';
import { secureTokenStore } from '../services/secureTokenStore';
import type { AppParts } from './parts';

export const phoneParts: AppParts = {
  apiUrl: (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, ''),
  tokenStore: secureTokenStore,
  DateInput: PhoneDateInput,
  WebPage: PhoneWebPage,
};
