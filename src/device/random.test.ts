import { random } from './random';

jest.mock('expo-crypto', () => ({
  getRandomBytes: () => new Uint8Array([0, 0]),
  getRandomBytesAsync: async () => new Uint8Array([7, 9]),
}));

it('takes key bytes from the asynchronous source, which never falls back to Math.random', async () => {
  expect(await random.getRandomBytes(2)).toEqual(new Uint8Array([7, 9]));
});
