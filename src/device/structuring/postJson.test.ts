import { postJson } from './postJson';

const REQUEST = { url: 'https://ai.example/v1', headers: {}, body: {} };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rejects after 30 s when text() ignores the abort, as it does on Android', async () => {
  const fetch = async () => ({ ok: true, status: 200, text: () => new Promise<string>(() => undefined) });
  const handleRejection = jest.fn();
  postJson({ fetch }, REQUEST, new AbortController().signal).catch(handleRejection);

  await jest.advanceTimersByTimeAsync(29_999);
  expect(handleRejection).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(handleRejection).toHaveBeenCalledWith(expect.objectContaining({ failure: 'unavailable' }));
});

it('omits credentials, which expo/fetch includes by default', async () => {
  const fetch = jest.fn(async () => ({ ok: true, status: 200, text: async () => '{}' }));

  await postJson({ fetch }, REQUEST, new AbortController().signal);

  expect(fetch).toHaveBeenCalledWith(REQUEST.url, expect.objectContaining({ credentials: 'omit' }));
});
