import { useEffect, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { useObservable } from '../../../ui/useObservable';

export const OFFLINE_DEBOUNCE_MS = 2000;
export const ONLINE_DEBOUNCE_MS = 5000;

/** Whether the device is online. A change counts only once it has lasted, and never while `isPaused`. */
export function useDebouncedConnectivity(isPaused: boolean): boolean {
  const isOnline = useObservable(useServices().isOnline);
  const [isOnlineDebounced, setIsOnlineDebounced] = useState(isOnline);

  useEffect(() => {
    if (isOnline === isOnlineDebounced || isPaused) return;
    const timeoutId = setTimeout(
      () => setIsOnlineDebounced(isOnline),
      isOnline ? ONLINE_DEBOUNCE_MS : OFFLINE_DEBOUNCE_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isOnline, isOnlineDebounced, isPaused]);

  return isOnlineDebounced;
}
