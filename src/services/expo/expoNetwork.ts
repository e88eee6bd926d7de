import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '@/services/network';

/** An undetermined state counts as online, so that a request is attempted. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export function createExpoNetwork(): Network {
  return {
    isOnline: async () => isConnected(await getNetworkStateAsync()),
    addConnectivityListener(listener) {
      const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
      return () => subscription.remove();
    },
  };
}
