export type StructuringFailure =
  'keyInvalid' | 'rateLimited' | 'unavailable' | 'blocked' | 'misconfigured' | 'noCredit' | 'truncated';

/** Has no `cause` and no provider message, because either can contain the key or the notes. */
export class StructuringError extends Error {
  constructor(readonly failure: StructuringFailure) {
    super(`Structuring request failed with '${failure}'`);
  }
}
