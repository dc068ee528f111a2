import * as SecureStore from 'expo-secure-store';
import { createSecureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
  WHEN_UNLOCKED: 'WHEN_UNLOCKED',
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
}));

const library = jest.mocked(SecureStore);
const secureStore = createSecureStore('records');

beforeEach(() => jest.resetAllMocks());

it.each([
  ['databaseLocator', 'WHEN_UNLOCKED'],
  ['aiKey', 'WHEN_UNLOCKED_THIS_DEVICE_ONLY'],
] as const)('stores %s with the iOS accessibility %s', async (name, keychainAccessible) => {
  await secureStore.setItem(name, 'value');

  expect(library.setItemAsync).toHaveBeenCalledWith(`records.${name}`, 'value', { keychainAccessible });
});

it('rejects, instead of reporting no item, while the iOS keychain is locked', async () => {
  library.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(secureStore.getItem('databaseLocator')).rejects.toThrow('User interaction is not allowed.');
});

it('reports no item after Android lost its Keystore key', async () => {
  library.getItemAsync.mockResolvedValue(null);

  expect(await secureStore.getItem('databaseLocator')).toBeNull();
});

it('rejects when an iOS delete resolves but the item remains', async () => {
  library.getItemAsync.mockResolvedValue('secret');

  await expect(secureStore.deleteItem('aiKey')).rejects.toThrow(
    "Secure-store item 'aiKey' still exists after deleteItemAsync",
  );
});
