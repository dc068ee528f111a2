import { openTab, pressButton } from './actions';
import type { TestServices } from './createTestServices';

/** From any tab, opens the import screen and picks a file with `content`. */
export async function pickPatientList({ externalFiles }: TestServices, content: string | Uint8Array) {
  externalFiles.filesToPick = [{ name: 'patients.csv', bytes: Buffer.from(content) }];
  await openTab('Settings');
  await pressButton('Import patients');
  await pressButton('Choose a CSV file');
}

export async function previewPatientList(services: TestServices, content: string) {
  await pickPatientList(services, content);
  await pressButton('Continue');
}
