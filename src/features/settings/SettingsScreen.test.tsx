import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';

it('applies the dark appearance', async () => {
  await renderApp();
  await openTab('Settings');

  await pressControl('radio', 'Dark');

  await waitFor(() =>
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#EAF0EE' }),
  );
});

it('passes the appearance on to native views', async () => {
  const { services } = await renderApp();
  await openTab('Settings');

  await pressControl('radio', 'Dark');

  await waitFor(() => expect(services.display.nativeAppearance).toBe('dark'));
});

it('shows the disclaimer again on request', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton('About this app');

  expect(await screen.findByText('Not telemedicine')).toBeOnTheScreen();
});
