import type { PickedFileKind } from '../../src/services/FilePickerService';
import type { ExternalFiles, NamedFile } from '../ExternalFiles';

const ACCEPTED_TYPES: Record<PickedFileKind, string> = { pdf: '.pdf', spreadsheet: '', backup: '' };

async function readFile(file: File): Promise<NamedFile> {
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

/** Picks with the browser's file input. Saving, sharing and printing all download the file. */
export const browserFiles: ExternalFiles = {
  chooseFiles: ({ kind, allowsMultiple }) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: ACCEPTED_TYPES[kind],
        multiple: allowsMultiple,
      });
      input.addEventListener('change', () => resolve(Promise.all([...(input.files ?? [])].map(readFile))));
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    }),
  async receiveFile({ name, bytes }) {
    const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return true;
  },
};
