import { readdirSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../actions';
import { renderAppWithAi } from '../aiActions';
import { addPatient } from '../builders';
import { renderApp } from '../renderApp';
import { confirmErase } from '../storageActions';

async function eraseAllData() {
  await confirmErase();
  await screen.findByText('All data erased');
}

it('ends on the empty state', async () => {
  await renderApp({ seed: addPatient });

  await eraseAllData();

  expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
});

it('deletes the database with its -wal and -shm files', async () => {
  const { services } = await renderApp({ seed: addPatient });
  const oldFileNames = readdirSync(services.databaseDirectory);

  await eraseAllData();

  expect(oldFileNames).toHaveLength(3);
  expect(readdirSync(services.databaseDirectory).filter((name) => oldFileNames.includes(name))).toEqual([]);
});

it('replaces the database key', async () => {
  const { services } = await renderApp({ seed: addPatient });
  const oldKey = JSON.parse((await services.secureStore.getItem('databaseLocator'))!).active.key;

  await eraseAllData();

  expect(await services.secureStore.getItem('databaseLocator')).not.toContain(oldKey);
});

it('deletes the AI key', async () => {
  const { services } = await renderApp({ seed: addPatient });
  await services.secureStore.setItem('aiKey', 'secret');

  await eraseAllData();

  expect(await services.secureStore.getItem('aiKey')).toBeNull();
});

it('leaves the AI key field blank', async () => {
  await renderAppWithAi();
  await eraseAllData();

  await openTab('Settings');
  await pressButton(/^AI structuring/);

  expect(await screen.findByLabelText('AI key')).toHaveDisplayValue('');
  expect(screen.getByLabelText('AI key')).not.toHaveProp('placeholder');
  expect(screen.queryByRole('button', { name: 'Remove key' })).toBeNull();
});

it('deletes temporary files', async () => {
  const { services } = await renderApp({ seed: addPatient });
  await services.files.writeTemporaryFile('Report.pdf', new Uint8Array([1]));

  await eraseAllData();

  expect(services.files.bytesByUri.size).toBe(0);
});

it('stays disabled until the confirmation is typed', async () => {
  await renderApp({ seed: addPatient });
  await openTab('Settings');
  await pressButton('Erase all data');

  await fillField('Type ERASE to confirm', 'ERAS');

  expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
});
