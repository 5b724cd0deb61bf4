import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services';

export function createConnectivity(): Connectivity {
  // On iOS the default reachability test polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while unknown, and a request is then worth trying.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
