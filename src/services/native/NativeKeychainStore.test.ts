import { getGenericPassword } from 'react-native-keychain';
import { createNativeKeychainStore } from './NativeKeychainStore';

jest.mock('react-native-keychain', () => ({ getGenericPassword: jest.fn() }));

it('resolves to null when nothing is stored', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await createNativeKeychainStore().getItem('session')).toBeNull();
});

it('rejects on a read error', async () => {
  const error = new Error('The keychain is locked');
  jest.mocked(getGenericPassword).mockRejectedValue(error);

  await expect(createNativeKeychainStore().getItem('session')).rejects.toBe(
    error
  );
});
