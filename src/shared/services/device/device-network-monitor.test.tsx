import NetInfo from '@react-native-community/netinfo';

import { createDeviceNetworkMonitor } from './device-network-monitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js')
);

test('switches the reachability probe off', () => {
  createDeviceNetworkMonitor();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  ['wifi', true, 'wifi'],
  ['ethernet', true, 'wifi'],
  ['cellular', true, 'cellular'],
  ['vpn', true, 'cellular'],
  ['wifi', false, 'offline'],
  ['none', false, 'offline'],
  ['unknown', null, 'offline']
])('reports type %s with isConnected %s as %s', (type, isConnected, expectedType) => {
  const listener = jest.fn();
  createDeviceNetworkMonitor().subscribe(listener);

  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  emitState({ type, isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expectedType);
});
