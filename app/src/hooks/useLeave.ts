import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { navigationRef } from '../navigation/ref';
import { LearnerContext } from './useLearner';

/** Goes back, or to the first screen when a link opened this one with nothing behind it. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  const name = use(LearnerContext) ? 'Tabs' : 'Welcome';
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigationRef.resetRoot({ routes: [{ name }] });
  };
}
