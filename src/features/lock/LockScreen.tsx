import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState, type ReactNode } from 'react';
import type { LockState } from '../../domain/lockState';
import type { AuthenticationMethod } from '../../services/AuthenticationService';
import { useServices } from '../../services/ServicesContext';
import { useBackButton } from '../../services/useBackButton';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { IconGlyph } from '../../ui/Icon';
import { Screen, ScreenFooter } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const PASSCODE_HINT = 'Your phone’s passcode works too.';

const UNLOCK_ACTIONS: Record<AuthenticationMethod, { label: string; icon: IconGlyph; hint: string }> = {
  faceId: { label: 'Unlock with Face ID', icon: ScanFace, hint: PASSCODE_HINT },
  touchId: { label: 'Unlock with Touch ID', icon: FingerprintPattern, hint: PASSCODE_HINT },
  biometrics: { label: 'Unlock', icon: FingerprintPattern, hint: PASSCODE_HINT },
  passcode: {
    label: 'Unlock with passcode',
    icon: KeyRound,
    hint: 'Face or fingerprint unlock isn’t set up, so your phone’s passcode is used.',
  },
  none: {
    label: 'I have set a passcode',
    icon: KeyRound,
    hint: 'The app stays locked until the phone has one.',
  },
};

const NO_PASSCODE_MESSAGE =
  'Your notes are protected by your phone’s passcode, and this phone has none. Open the phone’s Settings, choose “Face ID & Passcode” or “Screen lock”, set one, and come back.';

export function LockScreen({ state, onUnlock }: { state: LockState; onUnlock: () => void }): ReactNode {
  const { authentication } = useServices();
  const [enrolledMethod, setEnrolledMethod] = useState<AuthenticationMethod>('biometrics');
  const lastResult = state.phase === 'locked' ? state.lastResult : null;

  // Enrollment can change in the phone's settings, and iOS falls back to the passcode after failed scans.
  useEffect(() => {
    void authentication.getMethod().then(setEnrolledMethod);
  }, [authentication, state.appStatus, lastResult]);

  // Otherwise the button would pop the hidden screens.
  useBackButton(() => undefined);

  const { label, icon, hint } = UNLOCK_ACTIONS[enrolledMethod];
  const hasFailed = lastResult === 'failed';
  return (
    <Screen>
      {enrolledMethod === 'none' ? (
        <EmptyState
          icon={KeyRound}
          tone="warning"
          title="Set a passcode first"
          message={NO_PASSCODE_MESSAGE}
        />
      ) : (
        <EmptyState
          icon={Lock}
          title="Locked"
          message={
            hasFailed
              ? 'That didn’t work. Try again, or use your phone’s passcode.'
              : 'Your notes stay hidden until you unlock.'
          }
        />
      )}
      <ScreenFooter>
        <Button label={hasFailed ? 'Try again' : label} icon={icon} onPress={onUnlock} />
        <Text variant="secondary" color="textSecondary" isCentered maxScale={1.5}>
          {hint}
        </Text>
      </ScreenFooter>
    </Screen>
  );
}
