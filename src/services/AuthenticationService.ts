import type { AuthenticationResult } from '../domain/lockState';

/** `none` means that the phone has no passcode, so authentication cannot succeed. */
export type AuthenticationMethod = 'faceId' | 'touchId' | 'biometrics' | 'passcode' | 'none';

export interface AuthenticationService {
  getMethod(): Promise<AuthenticationMethod>;
  /** Shows the system prompt, which falls back to the passcode. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
