import NetInfo from '@react-native-community/netinfo';

/** Calls back whenever the phone's own view of its network changes. */
export function watchNetwork(healthUrl: string, onChange: () => void): () => void {
  // Left alone, NetInfo probes a third party.
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  return NetInfo.addEventListener(onChange);
}
