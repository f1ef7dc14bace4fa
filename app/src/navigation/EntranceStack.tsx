import type { User } from '@certspar/core';
import OnboardingScreen from '../screens/OnboardingScreen';
import SignInCodeScreen from '../screens/SignInCodeScreen';
import SignInScreen from '../screens/SignInScreen';
import TrialScreen from '../screens/TrialScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { useAccountStore } from '../store/useAccountStore';
import { Navigator, NO_HEADER, Route } from './stack';

interface Props {
  /** Set once someone has signed in but has yet to choose an exam. */
  user: User | null;
}

export default function EntranceStack({ user }: Props) {
  const hasExpired = useAccountStore((account) => account.hasExpired);

  if (user) {
    return (
      <Navigator screenOptions={NO_HEADER}>
        <Route name="Onboarding">{() => <OnboardingScreen user={user} />}</Route>
      </Navigator>
    );
  }
  return (
    <Navigator
      key="guest"
      screenOptions={NO_HEADER}
      initialRouteName={hasExpired ? 'SignIn' : 'Welcome'}
    >
      <Route name="Welcome" component={WelcomeScreen} />
      <Route name="Trial" component={TrialScreen} />
      <Route name="SignIn" component={SignInScreen} />
      <Route name="SignUp" component={SignInScreen} />
      <Route name="SignInCode" component={SignInCodeScreen} />
    </Navigator>
  );
}
