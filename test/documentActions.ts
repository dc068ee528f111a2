import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from './actions';
import type { TestServices } from './createTestServices';

/** Presses "Import PDF" on the current screen and picks `bytesByName`. */
export async function choosePdfs(services: TestServices, bytesByName: Record<string, Uint8Array>) {
  services.externalFiles.filesToPick = Object.entries(bytesByName).map(([name, bytes]) => ({ name, bytes }));
  await pressButton('Import PDF');
}

/** From any tab. */
export async function startImport(services: TestServices, bytesByName: Record<string, Uint8Array>) {
  await openTab('Documents');
  await choosePdfs(services, bytesByName);
}

/** From any tab. */
export async function openDocument(fileName = 'Referral.pdf') {
  await openTab('Documents');
  await pressButton(new RegExp(`^${fileName}`));
  await screen.findByRole('button', { name: 'View original' });
}

/** Waits until an import from the Documents tab has closed and the list shows its document. */
export async function waitForSavedDocument() {
  await screen.findByText('1 document imported');
  await screen.findByRole('button', { name: /\d+ pages? · / });
}
