import { useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import type { FakeAuthenticationService } from '../FakeAuthenticationService';
import { usePhoneModel } from './PhoneModel';

/** Stands in for the system's prompt, which falls back to the passcode. */
function AuthenticationPrompt({ authentication }: { authentication: FakeAuthenticationService }): ReactNode {
  const isOpen = useSyncExternalStore(authentication.promptEvents.subscribe, authentication.isPromptOpen);
  if (!isOpen) return null;
  return (
    <div className="system-prompt" role="dialog" aria-label="System prompt">
      <p>{authentication.method === 'passcode' ? 'Passcode required' : 'Face not recognized'}</p>
      <button onClick={() => authentication.closePrompt('succeeded')}>Enter the right passcode</button>
      <button onClick={() => authentication.closePrompt('failed')}>Fail</button>
      <button onClick={() => authentication.closePrompt('cancelled')}>Cancel</button>
    </div>
  );
}

export function PhoneFrame({
  authentication,
  children,
}: PropsWithChildren<{ authentication: FakeAuthenticationService }>): ReactNode {
  const { width, height, cornerRadius, insets } = usePhoneModel();
  return (
    <main className="phone" data-testid="phone" style={{ width, height, borderRadius: cornerRadius }}>
      {children}
      <div className="status-bar" style={{ lineHeight: `${insets.top}px` }} />
      {insets.bottom > 0 && <div className="home-bar" />}
      <AuthenticationPrompt authentication={authentication} />
    </main>
  );
}
