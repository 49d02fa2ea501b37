// NetInfo's web half ignores `online` and `offline` in browsers that have `navigator.connection`.
export const isOnline = async (): Promise<boolean> => navigator.onLine;

export function onConnectivityChange(listener: (online: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
