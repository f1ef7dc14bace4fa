import {
  findFocusedRoute,
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { isLearner } from '../hooks/useLearner';
import { SIGN_IN_RETURN_PATH } from '../services/socialSignIn';
import { useBattleStore } from '../store/battle/useBattleStore';
import { useAccountStore } from '../store/useAccountStore';
import { toast } from '../utils/toast';
import { ENTRANCE_PATHS, LINK_TABLE, linkParamsSchema } from './linkTable';
import { isShowing } from './ref';
import type { RootRoutes } from './types';
import { openWhenFree } from './waitingScreen';

// The link that starts the app is read in the middle of a render.
const sayShortly = (message: string) => void setTimeout(() => toast('info', message));

function parseLink(path: string) {
  try {
    const state = getStateFromPath(path, LINK_TABLE);
    const route = state && findFocusedRoute(state);
    if (!state || !route) return undefined;
    Object.assign(route, { params: linkParamsSchema.parse(route.params) });
    return { state, screen: route.name };
  } catch {
    return undefined;
  }
}

/** The screens that a link opens now, if any. */
function followLink(path: string) {
  // Otherwise it would open again whenever the screens start afresh.
  clearInitialURL();
  const link = parseLink(path);
  if (!link) return sayShortly('That link does not lead anywhere in Certspar.');

  const { user } = useAccountStore.getState();
  if (link.screen in ENTRANCE_PATHS) return user ? undefined : link.state;
  if (link.screen === 'BattleRoom' && useBattleStore.getState().endedId) return undefined;
  if (isLearner(user) && !isShowing('BattleRoom')) return link.state;
  // These two come up by themselves when it is their time.
  if (link.screen === 'Home' || link.screen === 'BattleRoom') return undefined;
  openWhenFree(getActionFromState(link.state, LINK_TABLE));
  return user ? undefined : sayShortly('Sign in or sign up, and your link will open.');
}

export const links: LinkingOptions<RootRoutes> = {
  prefixes: [createURL('/'), 'certspar://'],
  // That one belongs to the sign-in that is waiting for it.
  filter: (url) => !url.includes(`/${SIGN_IN_RETURN_PATH}`),
  config: LINK_TABLE,
  // React Navigation's own drops the link if a phone that is starting takes 150 ms to name it.
  getInitialURL: getLinkingURL,
  getStateFromPath: followLink,
};
