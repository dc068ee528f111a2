import {
  authenticateAsync,
  AuthenticationType,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { AuthenticationResult } from '../domain/lockState';
import type { AuthenticationMethod, AuthenticationService } from '../services/AuthenticationService';

const CANCEL_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

async function readMethod(): Promise<AuthenticationMethod> {
  const level = await getEnrolledLevelAsync();
  if (level === SecurityLevel.NONE) return 'none';
  if (level === SecurityLevel.SECRET) return 'passcode';
  if (Platform.OS === 'android') return 'biometrics';
  const types = await supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
}

async function showPrompt(promptMessage: string): Promise<AuthenticationResult> {
  // An interrupted Android prompt can stay pending and make every later call fail with app_cancel.
  if (Platform.OS === 'android') await cancelAuthenticate();
  const result = await authenticateAsync({ promptMessage });
  if (result.success) return 'succeeded';
  const noPasscodeError = Platform.OS === 'android' ? 'not_enrolled' : 'passcode_not_set';
  if (result.error === noPasscodeError) return 'noPasscode';
  return CANCEL_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
}

export const authentication: AuthenticationService = {
  // The method only selects the lock screen's wording, so a failed query gives the generic one.
  getMethod: () => readMethod().catch(() => 'biometrics' as const),
  // Android rejects when the app has no activity.
  authenticate: (promptMessage) => showPrompt(promptMessage).catch(() => 'failed' as const),
};
