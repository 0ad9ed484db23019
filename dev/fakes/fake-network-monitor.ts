import { createValueStore } from '@/shared/lib';
import type { ConnectionType, NetworkMonitor } from '@/shared/services';

export function createFakeNetworkMonitor() {
  const connectionType = createValueStore<ConnectionType>('wifi');
  const monitor: NetworkMonitor = {
    subscribe(listener) {
      listener(connectionType.getValue());
      return connectionType.subscribe(() => listener(connectionType.getValue()));
    }
  };
  return { ...monitor, connectionType };
}
