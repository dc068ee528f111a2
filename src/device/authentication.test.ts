import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';
import { authentication } from './authentication';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
}));

const library = jest.mocked(LocalAuthentication);

beforeEach(() => jest.resetAllMocks());

it.each([
  ['ios', { success: true }, 'succeeded'],
  ['ios', { success: false, error: 'passcode_not_set' }, 'noPasscode'],
  ['ios', { success: false, error: 'not_enrolled' }, 'failed'],
  ['ios', { success: false, error: 'system_cancel' }, 'cancelled'],
  ['ios', { success: false, error: 'unknown: -1004, User interaction required' }, 'failed'],
  ['android', { success: true }, 'succeeded'],
  ['android', { success: false, error: 'not_enrolled' }, 'noPasscode'],
  ['android', { success: false, error: 'user_cancel' }, 'cancelled'],
  ['android', { success: false, error: 'lockout' }, 'failed'],
] as const)('on %s maps %j to "%s"', async (platform, libraryResult, expectedResult) => {
  jest.replaceProperty(Platform, 'OS', platform);
  library.authenticateAsync.mockResolvedValue(libraryResult as never);

  expect(await authentication.authenticate('Unlock')).toBe(expectedResult);
});

it('keeps the default options, which include the passcode fallback', async () => {
  await authentication.authenticate('Unlock');

  expect(library.authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' });
});

it('reports a rejection as a failure', async () => {
  library.authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));

  expect(await authentication.authenticate('Unlock')).toBe('failed');
});

it.each([
  ['android', 1],
  ['ios', 0],
] as const)('on %s cancels a pending prompt %i times', async (platform, expectedCallCount) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await authentication.authenticate('Unlock');

  expect(library.cancelAuthenticate).toHaveBeenCalledTimes(expectedCallCount);
});

it.each([
  ['ios', 0, [2], 'none'],
  ['ios', 1, [2], 'passcode'],
  ['ios', 3, [2], 'faceId'],
  ['ios', 3, [1], 'touchId'],
  ['android', 2, [2], 'biometrics'],
] as const)(
  'on %s with level %i and types %j reports "%s"',
  async (platform, level, types, expectedMethod) => {
    jest.replaceProperty(Platform, 'OS', platform);
    library.getEnrolledLevelAsync.mockResolvedValue(level);
    library.supportedAuthenticationTypesAsync.mockResolvedValue([...types]);

    expect(await authentication.getMethod()).toBe(expectedMethod);
  },
);
