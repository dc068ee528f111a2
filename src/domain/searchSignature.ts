// A signature is a Bloom filter of the character pairs and triples in a normalized text. A text can contain a query
// only if it has all of the query's bits, so a search skips most entries without decrypting or scanning them.
// Signatures are stored: a change here needs a migration that rebuilds them.

const PAIR_BIT_COUNT = 1024;
const TRIPLE_BIT_COUNT = 2048;
// SQL reads a byte with unicode(), which is exact only for ASCII.
const BITS_PER_BYTE = 7;
const BYTE_COUNT = Math.ceil((PAIR_BIT_COUNT + TRIPLE_BIT_COUNT) / BITS_PER_BYTE);

/** Gives each pair of the letters a to z its own bit. */
function hashPair(text: string, offset: number): number {
  return (text.charCodeAt(offset) % 32) * 32 + (text.charCodeAt(offset + 1) % 32);
}

function hashTriple(text: string, offset: number): number {
  const hash =
    text.charCodeAt(offset) * 6_271 + text.charCodeAt(offset + 1) * 157 + text.charCodeAt(offset + 2);
  return PAIR_BIT_COUNT + (hash % TRIPLE_BIT_COUNT);
}

function setBit(signature: Uint8Array, bitIndex: number): void {
  const byteIndex = Math.floor(bitIndex / BITS_PER_BYTE);
  signature[byteIndex] = (signature[byteIndex] ?? 0) | (1 << (bitIndex % BITS_PER_BYTE));
}

export function createSignature(normalizedText: string): Uint8Array {
  const signature = new Uint8Array(BYTE_COUNT);
  for (let offset = 0; offset + 2 <= normalizedText.length; offset++) {
    setBit(signature, hashPair(normalizedText, offset));
    if (offset + 3 <= normalizedText.length) setBit(signature, hashTriple(normalizedText, offset));
  }
  return signature;
}

/** The non-zero bytes of the query's signature. Triples come first, because they reject more texts than pairs. */
export function listRequiredBytes(normalizedQuery: string): { byteIndex: number; mask: number }[] {
  return Array.from(createSignature(normalizedQuery), (mask, byteIndex) => ({ byteIndex, mask }))
    .filter(({ mask }) => mask !== 0)
    .reverse();
}
