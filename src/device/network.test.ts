import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('reads state %j as isOnline %s', async (state, expectedIsOnline) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await network.isOnline()).toBe(expectedIsOnline);
});

it('reports a lost connection to its listener', () => {
  const listener = jest.fn();
  network.subscribeToConnectivity(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall![0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
