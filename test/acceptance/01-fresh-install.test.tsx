import { screen } from '@testing-library/react-native';
import { pressButton } from '../actions';
import { createTestServices } from '../createTestServices';
import { launchApp, restartApp } from '../renderApp';

it('shows "No patients yet" after the disclaimer is accepted', async () => {
  launchApp(createTestServices());

  await pressButton('I understand');

  expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
});

it('shows the disclaimer only once', async () => {
  const services = createTestServices();
  launchApp(services);
  await pressButton('I understand');
  await screen.findByText('No patients yet');

  await restartApp(services);

  expect(screen.queryByText('I understand')).not.toBeOnTheScreen();
});
