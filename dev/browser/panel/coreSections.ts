import type { Fakes } from '../../createFakes';
import { PHONE_MODELS, type PhoneModelName } from '../PhoneModel';
import { restartPreview } from '../startup';
import { createSelect, type PanelSection } from './PanelSection';

const BACKGROUND_DURATION_MS = 61_000;

export function createDataSection({ files, sqliteFaults }: Fakes): PanelSection {
  return {
    title: 'Data',
    controls: [
      { kind: 'button', label: 'Start empty', onPress: () => restartPreview('empty') },
      { kind: 'button', label: 'Start with the sample practice', onPress: () => restartPreview('sample') },
      {
        kind: 'button',
        label: 'Restart with the keychain locked',
        onPress: () => restartPreview('keychainLocked'),
      },
      { kind: 'button', label: 'Restart with the key lost', onPress: () => restartPreview('keyLost') },
      {
        kind: 'checkbox',
        label: 'Disk is full',
        onChange: (isFull) => (sqliteFaults.isDiskFull = files.isDiskFull = isFull),
      },
      { kind: 'checkbox', label: 'Reads fail', onChange: (doFail) => (sqliteFaults.doReadsFail = doFail) },
      {
        kind: 'checkbox',
        label: 'File is damaged',
        onChange: (isDamaged) => (sqliteFaults.isFileDamaged = isDamaged),
      },
      { kind: 'checkbox', label: 'Reads wait', onChange: (areHeld) => sqliteFaults.setReadsHeld(areHeld) },
    ],
  };
}

export function createLockSection({ appLifecycle, authentication, clock }: Fakes): PanelSection {
  function simulateBackground(): void {
    appLifecycle.setStatus('background');
    clock.advanceTime(BACKGROUND_DURATION_MS);
    appLifecycle.setStatus('active');
  }

  return {
    title: 'Lock',
    controls: [
      { kind: 'button', label: '61 s in the background', onPress: simulateBackground },
      {
        kind: 'checkbox',
        label: 'In the app switcher',
        onChange: (isIn) => appLifecycle.setStatus(isIn ? 'inactive' : 'active'),
      },
      {
        kind: 'checkbox',
        label: 'Biometrics fail',
        onChange: (doFail) => (authentication.doBiometricsMatch = !doFail),
      },
      createSelect(
        'Enrolled',
        { 'Face ID': 'faceId', 'Passcode only': 'passcode', 'No passcode': 'none' } as const,
        (method) => (authentication.method = method),
      ),
    ],
  };
}

export function createPhoneSection(
  { display, network }: Fakes,
  setModelName: (name: PhoneModelName) => void,
): PanelSection {
  return {
    title: 'Phone',
    controls: [
      {
        kind: 'select',
        label: 'Size',
        options: Object.keys(PHONE_MODELS),
        onChange: (name) => setModelName(name as PhoneModelName),
      },
      createSelect('Text scale', { '100%': 1, '150%': 1.5, '200%': 2 }, (fontScale) =>
        display.setFontScale(fontScale),
      ),
      { kind: 'checkbox', label: 'Offline', onChange: (isOffline) => network.setOnline(!isOffline) },
    ],
  };
}
