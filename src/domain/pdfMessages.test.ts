import { randomBytes } from 'node:crypto';
import { createNextRequest, serializeRequest } from './pdfMessages';

const CHUNK_BYTE_COUNT = 768 * 1024;
const bytes = new Uint8Array(randomBytes(CHUNK_BYTE_COUNT + 10));

it.each([0, CHUNK_BYTE_COUNT])('sends the chunk that starts at byte %d', (receivedByteCount) => {
  const expectedChunk = bytes.subarray(receivedByteCount, receivedByteCount + CHUNK_BYTE_COUNT);

  expect(createNextRequest({ bytes }, receivedByteCount, 'extract')).toEqual({
    type: 'appendChunk',
    base64: Buffer.from(expectedChunk).toString('base64'),
    totalByteCount: bytes.length,
  });
});

it.each([0, CHUNK_BYTE_COUNT])('cuts the chunk at byte %d from the given base64', (receivedByteCount) => {
  const source = { bytes: new Uint8Array(bytes.length), base64: Buffer.from(bytes).toString('base64') };

  expect(createNextRequest(source, receivedByteCount, 'extract')).toEqual(
    createNextRequest({ bytes }, receivedByteCount, 'extract'),
  );
});

it('starts the task once the page has every byte', () => {
  expect(createNextRequest({ bytes }, bytes.length, 'view')).toEqual({ type: 'view' });
});

it('serializes a chunk as JSON', () => {
  const request = createNextRequest({ bytes }, CHUNK_BYTE_COUNT, 'extract');

  expect(JSON.parse(serializeRequest(request))).toEqual(request);
});
