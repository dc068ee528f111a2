import type { RequestFailure } from './useStructuringRequest';

export const FAILURE_TEXTS: Record<RequestFailure, { title: string; message: string }> = {
  keyInvalid: { title: 'Key invalid', message: 'The provider refused your key. Enter a new one.' },
  rateLimited: { title: 'Try again shortly', message: 'You reached the provider’s limit on requests.' },
  unavailable: {
    title: 'Service unavailable, draft kept',
    message: 'No answer came back. Check your connection, then try again.',
  },
  blocked: {
    title: 'No result',
    message: 'The provider returned nothing for this text. Reword it, or write the record by hand.',
  },
  misconfigured: {
    title: 'Model or address not found',
    message: 'Compare the base URL and the model with your provider’s documentation.',
  },
  noCredit: {
    title: 'Account has no credit',
    message: 'Check the billing and the region of your account with the provider.',
  },
  truncated: { title: 'The reply was cut short', message: 'Try again, or send a shorter text.' },
  keyMissing: { title: 'No key for this address', message: 'Enter the key from your provider.' },
  keyUnreadable: {
    title: 'Couldn’t read your key',
    message: 'The phone’s secure storage is unavailable. Try again.',
  },
};

/** A connection test has no draft and no text to reword. */
export const TEST_FAILURE_TEXTS: typeof FAILURE_TEXTS = {
  ...FAILURE_TEXTS,
  unavailable: {
    title: 'Service unavailable',
    message: 'No answer came back. Check the base URL, then try again.',
  },
  blocked: { title: 'No result', message: 'The provider answered without text. Try another model.' },
};
