import { useEffect, useState } from 'react';
import { isOnline, onConnectivityChange } from './network';

export { isOnline, onConnectivityChange };

export function useIsOnline(): boolean {
  const [online, setOnline] = useState(true);
  useEffect(() => {
    void isOnline().then(setOnline);
    return onConnectivityChange(setOnline);
  }, []);
  return online;
}
