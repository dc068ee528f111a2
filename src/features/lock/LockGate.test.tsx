import { act, screen } from '@testing-library/react-native';
import {
  enterPasscode,
  fillField,
  lockApp,
  openPatient,
  openTab,
  pressButton,
  pressControl,
  simulateBackground,
} from '../../../test/actions';
import { addPatient } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { launchApp, renderApp } from '../../../test/renderApp';

it('mounts no content before the first unlock', async () => {
  const services = createTestServices();
  services.authentication.doBiometricsMatch = false;

  launchApp(services);

  expect(await screen.findByRole('button', { name: 'Unlock with Face ID' })).toBeOnTheScreen();
  expect(screen.queryByText('I understand', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('says that the passcode is used when no biometrics are enrolled', async () => {
  const services = createTestServices();
  services.authentication.method = 'passcode';

  launchApp(services);

  expect(await screen.findByText(/unlock isn’t set up, so your phone’s passcode is used/)).toBeOnTheScreen();
});

it('explains how to set a passcode on a phone without one', async () => {
  const services = createTestServices();
  services.authentication.method = 'none';

  launchApp(services);

  expect(await screen.findByText('Set a passcode first')).toBeOnTheScreen();
});

it('does not prompt again by itself after a cancelled prompt', async () => {
  const { services } = await renderApp();
  await lockApp(services);
  await act(async () => services.authentication.closePrompt('cancelled'));

  await simulateBackground(services, 1_000);

  expect(services.authentication.isPromptOpen()).toBe(false);
});

it('covers the content in the app switcher', async () => {
  const { services } = await renderApp();

  await act(async () => services.appLifecycle.setStatus('inactive'));

  expect(screen.getByTestId('privacy-cover')).toBeVisible();
});

it('hides an open dialog that names a patient', async () => {
  const { services } = await renderApp({ seed: addPatient });
  await openPatient();
  await pressButton('Edit');
  await pressButton('Delete patient');
  await screen.findByText('Delete Helena Duarte?');

  await lockApp(services);

  expect(screen.queryByText(/Helena/)).not.toBeOnTheScreen();
  expect(screen.queryByDisplayValue(/Helena/)).not.toBeOnTheScreen();
});

it('dismisses the native date picker', async () => {
  const { services } = await renderApp();
  await pressButton('Add patient');
  await pressButton(/^Birth date/);

  await lockApp(services);

  expect(screen.queryByTestId('date-picker', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('consumes the Android back button', async () => {
  const { services } = await renderApp();

  await lockApp(services);

  expect(services.appLifecycle.pressBackButton()).toBe(true);
});

it('unlocks to the Patients tab when no form was open', async () => {
  const { services } = await renderApp({ seed: addPatient });
  await openTab('Settings');
  await pressButton('About this app');

  await lockApp(services);
  await enterPasscode(services);

  expect(await screen.findByText('1 active')).toBeOnTheScreen();
});

it('unlocks to the form that was open', async () => {
  const { services } = await renderApp();
  await pressButton('Add patient');
  await fillField('Full name', 'Noah');

  await lockApp(services);
  await enterPasscode(services);

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Noah');
});

it('locks on "Lock now"', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton('Lock now');

  expect(await screen.findByText('Locked')).toBeOnTheScreen();
});

it('uses the chosen auto-lock delay', async () => {
  const { services } = await renderApp();
  await openTab('Settings');
  await pressButton(/Auto-lock/);
  await pressControl('radio', '15 seconds');
  await screen.findByRole('button', { name: /15 seconds/ });
  services.authentication.doBiometricsMatch = false;

  await simulateBackground(services, 16_000);

  expect(await screen.findByText('Locked')).toBeOnTheScreen();
});
