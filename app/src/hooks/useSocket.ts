import { useEffect, useSyncExternalStore } from 'react';
import { onComeback } from '../services/connectivity';
import { closeSocket, isSocketConnected, onSocketEvent, openSocket } from '../services/socket';

/** Holds the one socket, which battles and chat share, open while its caller is mounted. */
export function useOpenSocket(): void {
  useEffect(() => {
    openSocket();
    const stop = onComeback(openSocket);
    return () => {
      stop();
      closeSocket();
    };
  }, []);
}

function subscribe(listener: () => void) {
  const stops = ['connect', 'disconnect'].map((event) => onSocketEvent(event, listener));
  return () => stops.forEach((stop) => stop());
}

export function useSocketConnected(): boolean {
  return useSyncExternalStore(subscribe, isSocketConnected);
}
