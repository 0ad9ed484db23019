/** `wifi` includes Ethernet; `cellular` is any other connection, which may be metered. */
export type ConnectionType = 'wifi' | 'cellular' | 'offline';

/** Reads the operating system's connection state and makes no request. */
export interface NetworkMonitor {
  /** Reports the current type, then each change. Returns the function that unsubscribes. */
  subscribe(listener: (connectionType: ConnectionType) => void): () => void;
}
