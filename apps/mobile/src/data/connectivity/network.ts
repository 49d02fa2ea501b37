import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

// Left alone, NetInfo asks a Google address whether the internet can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A state that is not known counts as online: a request then finds out. */
const isConnected = (state: NetInfoState): boolean => state.isConnected !== false;

export const isOnline = async (): Promise<boolean> => isConnected(await NetInfo.fetch());

export function onConnectivityChange(listener: (online: boolean) => void): () => void {
  let previous: boolean | undefined;
  // NetInfo starts with the present state, and also reports a mere change of signal strength.
  return NetInfo.addEventListener((state) => {
    const online = isConnected(state);
    if (previous !== undefined && online !== previous) listener(online);
    previous = online;
  });
}
