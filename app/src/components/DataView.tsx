import type { ReactNode } from 'react';
import { useOnline } from '../hooks/useOnline';
import type { Loadable } from '../hooks/useServerData';
import Spinner from './Spinner';
import StateMessage from './StateMessage';

interface Props<Data> {
  source: Loadable<Data>;
  children(data: Data): ReactNode;
}

/** Draws a data hook's data, or else its loading, offline or error state. */
export default function DataView<Data>({ source, children }: Props<Data>) {
  const { data, isLoading, error, reload } = source;
  const isOnline = useOnline();

  if (data !== undefined) return children(data);
  if (!isOnline) {
    return (
      <StateMessage
        icon="cloud-offline"
        hue="caution"
        title="Needs connection."
        detail="This loads once you're back online."
      />
    );
  }
  if (isLoading || !error) return <Spinner />;
  return (
    <StateMessage
      icon="alert-circle"
      hue="wrong"
      title="That didn't load"
      detail={error.message}
      onRetry={reload}
    />
  );
}
