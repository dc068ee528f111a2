import { act, screen } from '@testing-library/react-native';
import { enterPasscode, lockApp, pressButton, simulateBackground } from '../actions';
import { addPatient } from '../builders';
import { renderApp } from '../renderApp';

it('shows the lock screen after more than 60 s in the background', async () => {
  const { services } = await renderApp({ seed: addPatient });
  services.authentication.doBiometricsMatch = false;

  await simulateBackground(services, 61_000);

  expect(await screen.findByText('Locked')).toBeOnTheScreen();
});

it('keeps the data hidden when biometrics fail', async () => {
  const { services } = await renderApp({ seed: addPatient });
  await lockApp(services);

  await act(async () => services.authentication.closePrompt('failed'));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('Helena Duarte')).not.toBeOnTheScreen();
});

it('unlocks with the passcode after biometrics failed', async () => {
  const { services } = await renderApp({ seed: addPatient });
  await lockApp(services);
  await act(async () => services.authentication.closePrompt('failed'));

  await pressButton('Try again');
  await enterPasscode(services);

  expect(await screen.findByText('Helena Duarte')).toBeVisible();
});
