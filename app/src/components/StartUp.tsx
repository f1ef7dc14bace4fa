import type { PropsWithChildren } from 'react';
import { appParts } from '../config/parts';
import { useStartUp } from '../hooks/useStartUp';
import Button from './Button';
import Screen from './Screen';
import StateMessage from './StateMessage';

/** Shows the app once it can run, or else says why it cannot. */
export default function StartUp({ children }: PropsWithChildren) {
  const { stage, retry, skip } = useStartUp();

  if (stage === 'reading') return null;
  if (!appParts().apiUrl) {
    return (
      <Screen>
        <StateMessage
          icon="construct"
          hue="caution"
          title="This build has no server"
          detail="Set EXPO_PUBLIC_API_URL to the address of your Certspar server, and build the app again."
        />
      </Screen>
    );
  }
  if (stage === 'ready') return children;
  return (
    <Screen>
      <StateMessage
        icon="alert-circle"
        hue="wrong"
        title="Your saved data did not open"
        detail="Nothing has been erased. Try again, or restart your phone. If you start without it, answers that were waiting to upload may be lost, and you may have to sign in again."
      >
        <Button label="Try again" icon="refresh" onPress={retry} />
        <Button label="Start without it" kind="quiet" onPress={skip} />
      </StateMessage>
    </Screen>
  );
}
