import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, pressControl } from '../../../test/actions';
import { renderAppWithAi } from '../../../test/aiActions';
import { createTestServices } from '../../../test/createTestServices';
import { renderApp, restartApp } from '../../../test/renderApp';
import { getSettings, updateSettings } from '../../database/settings';
import { findAiKey } from './aiKey';

async function openAiSettings() {
  await openTab('Settings');
  await pressButton(/^AI structuring/);
  await screen.findByLabelText('AI key');
}

async function saveSettings() {
  await pressButton('Save');
  await screen.findByText('AI settings saved');
}

it('preselects no provider, and warns about terms and free tiers', async () => {
  await renderApp();

  await openAiSettings();

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(screen.getByText(/may restrict clinical use.*free tier/)).toBeOnTheScreen();
});

it('stores the endpoint in the settings and the key only in the secure store', async () => {
  const { services, database } = await renderApp();
  await openAiSettings();

  await pressControl('radio', 'Google Gemini');
  await fillField('AI key', ' typed-key ');
  await saveSettings();

  const settings = await getSettings(database);
  expect(settings).toMatchObject({
    aiProvider: 'gemini',
    aiBaseUrl: 'https://generativelanguage.googleapis.com/v1beta',
  });
  expect(JSON.stringify(settings)).not.toContain('typed-key');
  expect(await findAiKey(services.secureStore, 'generativelanguage.googleapis.com')).toBe('typed-key');
});

it('rejects a base URL without HTTPS', async () => {
  const { database } = await renderAppWithAi();
  await openAiSettings();

  await fillField('Base URL', 'http://ai.example/v1');
  await pressButton('Save');

  expect(await screen.findByText('Enter an address that starts with https://.')).toBeOnTheScreen();
  expect((await getSettings(database)).aiBaseUrl).toBe('https://ai.example/v1');
});

it('clears the key when the host changes', async () => {
  const { services } = await renderAppWithAi();
  await openAiSettings();

  await fillField('Base URL', 'https://other.example/v1');
  await saveSettings();

  expect(await services.secureStore.getItem('aiKey')).toBeNull();
});

it('clears a typed key when the provider changes', async () => {
  await renderAppWithAi();
  await openAiSettings();
  await fillField('AI key', 'typed-key');

  await pressControl('radio', 'Google Gemini');

  expect(screen.getByLabelText('AI key')).toHaveDisplayValue('');
});

it('keeps the key when only the path changes', async () => {
  const { services } = await renderAppWithAi();
  await openAiSettings();

  await fillField('Base URL', 'https://ai.example/v2');
  await saveSettings();

  expect(await findAiKey(services.secureStore, 'ai.example')).toBe('stored-key');
});

it('has no key for a host that a restore put into the settings', async () => {
  const { services, database } = await renderAppWithAi();
  await updateSettings(database, { aiBaseUrl: 'https://other.example/v1' });
  await restartApp(services);

  await openTab('Settings');

  expect(await screen.findByText('No key')).toBeOnTheScreen();
});

it('removes the key', async () => {
  const { services } = await renderAppWithAi();
  await openAiSettings();

  await pressButton('Remove key');
  await pressButton('Remove');
  await screen.findByText('Key removed');

  expect(await services.secureStore.getItem('aiKey')).toBeNull();
});

it('asks before typed changes are lost', async () => {
  await renderApp();
  await openAiSettings();
  await fillField('AI key', 'typed-key');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

describe('Test connection', () => {
  it('sends the fixed text', async () => {
    const { services } = await renderAppWithAi();
    await openAiSettings();

    await pressButton('Test connection');

    expect(await screen.findByText('Connection works')).toBeOnTheScreen();
    expect(services.structuring.requests).toMatchObject([
      { maskedText: 'This is a connection test. We talked about the weather and agreed to meet next week.' },
    ]);
  });

  it('uses the typed values before they are saved', async () => {
    const services = createTestServices();
    const createService = jest.spyOn(services, 'createStructuringService');
    await renderAppWithAi({ services });
    await openAiSettings();
    await fillField('Model', 'other-model');
    await fillField('AI key', 'typed-key');

    await pressButton('Test connection');
    await screen.findByText('Connection works');

    expect(createService).toHaveBeenCalledWith({
      provider: 'openaiCompatible',
      baseUrl: 'https://ai.example/v1',
      model: 'other-model',
      apiKey: 'typed-key',
    });
  });

  it('does not send the stored key to another host', async () => {
    const { services } = await renderAppWithAi();
    await openAiSettings();
    await fillField('Base URL', 'https://other.example/v1');

    await pressButton('Test connection');

    expect(await screen.findByText('No key for this address')).toBeOnTheScreen();
    expect(services.structuring.requests).toEqual([]);
  });

  it('shows a refused key', async () => {
    const { services } = await renderAppWithAi();
    services.structuring.failure = 'keyInvalid';
    await openAiSettings();

    await pressButton('Test connection');

    expect(await screen.findByText('Key invalid')).toBeOnTheScreen();
  });
});
