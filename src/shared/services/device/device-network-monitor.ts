import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectionType, NetworkMonitor } from '../network-monitor';

function getConnectionType({ type, isConnected }: NetInfoState): ConnectionType {
  if (!isConnected) return 'offline';
  return type === 'wifi' || type === 'ethernet' ? 'wifi' : 'cellular';
}

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // By default netinfo polls a third-party host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(getConnectionType(state)))
  };
}
