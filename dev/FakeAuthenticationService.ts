import { Emitter } from '../src/domain/Emitter';
import type { AuthenticationResult } from '../src/domain/lockState';
import type { AuthenticationMethod, AuthenticationService } from '../src/services/AuthenticationService';

/** Succeeds at once when biometrics match. Otherwise the prompt stays open until `closePrompt`. */
export class FakeAuthenticationService implements AuthenticationService {
  method: AuthenticationMethod = 'faceId';
  doBiometricsMatch = true;
  promptCount = 0;
  readonly promptEvents = new Emitter();
  private resolvePrompt: ((result: AuthenticationResult) => void) | null = null;

  readonly isPromptOpen = (): boolean => this.resolvePrompt !== null;

  async getMethod(): Promise<AuthenticationMethod> {
    return this.method;
  }

  async authenticate(): Promise<AuthenticationResult> {
    this.promptCount++;
    this.closePrompt('cancelled');
    if (this.method === 'none') return 'noPasscode';
    if (this.method !== 'passcode' && this.doBiometricsMatch) return 'succeeded';
    return new Promise((resolve) => {
      this.resolvePrompt = resolve;
      this.promptEvents.emit();
    });
  }

  /** 'succeeded' stands for entering the right passcode. */
  closePrompt(result: AuthenticationResult): void {
    this.resolvePrompt?.(result);
    this.resolvePrompt = null;
    this.promptEvents.emit();
  }
}
