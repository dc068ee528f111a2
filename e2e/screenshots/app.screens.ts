import { test } from '../fixtures';
import { captureState } from './captureState';

test('disclaimer and settings', async ({ preview }) => {
  await preview.launchApp('sample');
  await preview.getText('I understand').waitFor();
  await captureState(preview, 'disclaimer');
  await preview.pressButton('I understand');
  await preview.openTab('Settings');
  await captureState(preview, 'settings');
  await preview.pressButton(/^Auto-lock/);
  await captureState(preview, 'settings-auto-lock');
  await preview.pressButton('Close');
  await preview.pressButton('Erase all data');
  await captureState(preview, 'settings-erase');
  await preview.pressButton('Cancel');
  await preview.pressButton('About this app');
  await captureState(preview, 'about');
});

test('erasing', async ({ preview }) => {
  await preview.openApp('empty');
  await preview.openTab('Settings');
  await preview.pressButton('Erase all data');
  await preview.fillField('Type ERASE to confirm', 'ERASE');
  await preview.setPanelCheckbox('Reads wait', true);
  await preview.pressButton('Erase everything');
  await preview.getText('Erasing all data…').waitFor();
  await captureState(preview, 'settings-erasing');
});

test('lock', async ({ preview }) => {
  await preview.openApp('empty');
  await preview.setPanelCheckbox('In the app switcher', true);
  await captureState(preview, 'app-switcher');
  await preview.setPanelCheckbox('Biometrics fail', true);
  await preview.setPanelCheckbox('In the app switcher', false);
  await preview.pressPanelButton('61 s in the background');
  await preview.pressButton('Cancel');
  await captureState(preview, 'lock');
  await preview.pressButton('Unlock with Face ID');
  await preview.pressButton('Fail');
  await captureState(preview, 'lock-failed');
  await preview.selectPanelOption('Enrolled', 'Passcode only');
  await preview.pressButton('Try again');
  await preview.pressButton('Cancel');
  await captureState(preview, 'lock-passcode');
  await preview.selectPanelOption('Enrolled', 'No passcode');
  await preview.pressButton('Unlock with passcode');
  await captureState(preview, 'lock-no-passcode');
});

test('recovery', async ({ preview }) => {
  await preview.launchApp('keyLost');
  await preview.getText('Retry').waitFor();
  await captureState(preview, 'recovery');
});
