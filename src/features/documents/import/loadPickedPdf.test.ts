import { FakeFileService } from '../../../../dev/FakeFileService';
import { MAX_PDF_BYTE_COUNT } from '../../../domain/pdfFile';
import { loadPickedPdf } from './loadPickedPdf';

async function createPickedFile(bytes: Uint8Array, byteCount: number | null) {
  const files = new FakeFileService();
  const uri = await files.writeTemporaryFile('import', bytes);
  const file = {
    name: 'File.pdf',
    byteCount,
    createLocalCopy: jest.fn(async () => uri),
    deleteCopies: () => files.deleteTemporaryFile(uri),
  };
  return { files, file };
}

it('returns the bytes with their base64 and SHA-256 hash, and deletes the copy', async () => {
  const bytes = new TextEncoder().encode('%PDF-1.7 %%EOF');
  const { files, file } = await createPickedFile(bytes, bytes.length);

  expect(await loadPickedPdf(files, file)).toEqual({
    pdf: {
      bytes,
      base64: 'JVBERi0xLjcgJSVFT0Y=',
      contentHash: '12f38dcc70f1e40c3cc032d4d4493938b6b36922b89c67450fc638a1986d4242',
    },
  });
  expect(files.bytesByUri.size).toBe(0);
});

it('refuses by the reported size without copying the file', async () => {
  const { files, file } = await createPickedFile(new Uint8Array(1), MAX_PDF_BYTE_COUNT + 1);

  expect(await loadPickedPdf(files, file)).toEqual({ refusal: 'tooLarge' });
  expect(file.createLocalCopy).not.toHaveBeenCalled();
  expect(files.bytesByUri.size).toBe(0);
});

it('measures the copy when the provider reports no size', async () => {
  const { files, file } = await createPickedFile(new Uint8Array(MAX_PDF_BYTE_COUNT + 1), null);

  expect(await loadPickedPdf(files, file)).toEqual({ refusal: 'tooLarge' });
});

it.each([
  ['keepLocalCopy failed with ENOSPC', 'diskFull'],
  ['keepLocalCopy failed with an unknown error', 'copyFailed'],
])('maps "%s" to %s and deletes the copy', async (message, expectedRefusal) => {
  const { files, file } = await createPickedFile(new Uint8Array(1), 1);
  file.createLocalCopy.mockRejectedValue(new Error(message));

  expect(await loadPickedPdf(files, file)).toEqual({ refusal: expectedRefusal });
  expect(files.bytesByUri.size).toBe(0);
});
