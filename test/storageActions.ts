import { fillField, openTab, pressButton } from './actions';

/** Starts "Erase all data" from any tab, without waiting for it to finish. */
export async function confirmErase() {
  await openTab('Settings');
  await pressButton('Erase all data');
  await fillField('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase everything');
}
