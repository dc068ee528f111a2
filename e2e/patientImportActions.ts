import type { Preview } from './preview';

/** From any tab. */
export async function openPatientImport(preview: Preview) {
  await preview.openTab('Settings');
  await preview.pressButton(/^Import/);
}

export async function chooseCsvFile(preview: Preview, name: string, content: string | Buffer) {
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.pressButton(/^(Choose (a CSV|another) file|Change the file)$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
