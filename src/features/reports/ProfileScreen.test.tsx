import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../../../test/actions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { getSettings } from '../../database/settings';

async function openProfile() {
  await openTab('Settings');
  await pressButton(/^Your profile/);
}

it('saves the profile and shows the name in Settings', async () => {
  const { database } = await renderApp();
  await openProfile();

  await fillField('Name', ' Dr. Sofia  Marsh ');
  await fillField('Address', '48 Linden Street\nPortland\n');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Dr. Sofia Marsh/ })).toBeOnTheScreen();
  expect(await getSettings(database)).toMatchObject({
    practitionerName: 'Dr. Sofia Marsh',
    practitionerAddress: '48 Linden Street\nPortland',
  });
});

it('refuses an address that is too tall for the letterhead', async () => {
  const { database } = await renderApp();
  await openProfile();

  await fillField('Address', '1\n2\n3\n4\n5\n6');
  await pressButton('Save');

  expect(await screen.findByText('Use 5 lines or fewer.')).toBeOnTheScreen();
  expect((await getSettings(database)).practitionerAddress).toBe('');
});

it('restores an unsaved address after a restart', async () => {
  const { services } = await renderApp();
  await openProfile();
  await fillField('Address', '48 Linden Street');
  await screen.findByText('Draft saved');

  await restartApp(services);
  await openProfile();

  expect(await screen.findByDisplayValue('48 Linden Street')).toBeOnTheScreen();
});
