import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, NativeModules } from 'react-native';
import { createNativeNetworkService } from './NativeNetworkService';

// The real NetInfo runs against a mock of its native module.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return reactNative;
});

function setNetworkType(type: 'wifi' | 'none' | 'unknown'): void {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    type,
    isConnected: type === 'wifi',
  });
}

async function subscribeHandler(): Promise<jest.Mock> {
  const handler = jest.fn();
  createNativeNetworkService().onConnectionChange(handler);
  await flushPromises();
  return handler;
}

it('makes no reachability request', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response());
  setNetworkType('wifi');

  await subscribeHandler();

  expect(fetchSpy).not.toHaveBeenCalled();
});

it('reports a device without a network as disconnected', async () => {
  setNetworkType('none');

  expect(await subscribeHandler()).toHaveBeenLastCalledWith(false);
});

it('reports an unknown network type as connected', async () => {
  setNetworkType('unknown');

  expect(await subscribeHandler()).toHaveBeenLastCalledWith(true);
});

it('reports a change that happened while the app was suspended', async () => {
  setNetworkType('none');
  const handler = await subscribeHandler();
  setNetworkType('wifi');

  const emitAppState = jest.mocked(AppState.addEventListener).mock
    .lastCall?.[1];
  emitAppState?.('active');
  await flushPromises();

  expect(handler).toHaveBeenLastCalledWith(true);
});
