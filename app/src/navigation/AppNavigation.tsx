import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { theme } from '../constants/theme';
import { isLearner, LearnerContext } from '../hooks/useLearner';
import { useAccountStore } from '../store/useAccountStore';
import EntranceStack from './EntranceStack';
import LearnerStack from './LearnerStack';
import { links } from './links';
import { navigationRef } from './ref';
import { openWaitingScreen } from './waitingScreen';

const { accent, page, card, text, outline } = theme.colors;
const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: accent, background: page, card, text, border: outline },
};

export default function AppNavigation() {
  const user = useAccountStore((account) => account.user);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={links}
      onReady={openWaitingScreen}
      onStateChange={openWaitingScreen}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      {isLearner(user) ? (
        <LearnerContext key={user.id} value={user}>
          <LearnerStack />
        </LearnerContext>
      ) : (
        <EntranceStack user={user} />
      )}
    </NavigationContainer>
  );
}
