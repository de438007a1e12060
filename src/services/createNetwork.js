import NetInfo from '@react-native-community/netinfo';

/** @returns {import('./types').Network} */
export function createNetwork() {
  // A warehouse network can reach our server and block the rest of the internet.
  // So any connection is online, and NetInfo must not poll its reachability URL at Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    httpAdapter: 'xhr',
    // isConnected is null while the status is unknown. A request is then worth an attempt.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
}
