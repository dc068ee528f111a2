import { parseJson } from '../../domain/structuring/parseJson';
import { StructuringError } from '../../domain/structuring/StructuringError';
import { classifyHttpError } from './classifyHttpError';

const DEFAULT_TIMEOUT_MS = 30_000;

interface FetchOptions {
  method: 'POST';
  headers: Record<string, string>;
  body: string;
  redirect: 'error';
  credentials: 'omit';
  signal: AbortSignal;
}

export interface Transport {
  fetch(url: string, options: FetchOptions): Promise<Pick<Response, 'ok' | 'status' | 'text'>>;
  /** Covers the response body as well as its headers. */
  timeoutMs?: number;
}

export interface JsonRequest {
  url: string;
  headers: Record<string, string>;
  body: object;
}

interface JsonResponse {
  ok: boolean;
  status: number;
  /** Undefined when it is not JSON. */
  body: unknown;
}

async function fetchJson(
  fetch: Transport['fetch'],
  { url, headers, body }: JsonRequest,
  signal: AbortSignal,
): Promise<JsonResponse> {
  const response = await fetch(url, {
    method: 'POST',
    // Without no-store, iOS can write the headers and the reply to an unencrypted cache.
    headers: { ...headers, 'Content-Type': 'application/json', 'Cache-Control': 'no-store' },
    body: JSON.stringify(body),
    // A redirect would resend the notes and the key to a host that the user never chose.
    redirect: 'error',
    credentials: 'omit',
    signal,
  });
  return { ok: response.ok, status: response.status, body: parseJson(await response.text()) };
}

async function fetchWithTimeout(
  { fetch, timeoutMs = DEFAULT_TIMEOUT_MS }: Transport,
  request: JsonRequest,
  signal: AbortSignal,
): Promise<JsonResponse> {
  const controller = new AbortController();
  // On Android, expo/fetch never settles `text()` after an abort or a lost connection.
  const abortRejection = new Promise<never>((_resolve, reject) =>
    controller.signal.addEventListener('abort', reject),
  );
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal.addEventListener('abort', abortRequest);
  if (signal.aborted) abortRequest();
  try {
    return await Promise.race([fetchJson(fetch, request, controller.signal), abortRejection]);
  } catch {
    // expo/fetch reports a timeout, a redirect and a lost connection alike.
    throw new StructuringError('unavailable');
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}

/** Resolves the JSON body of a successful response, and rejects with a `StructuringError` otherwise. */
export async function postJson(
  transport: Transport,
  request: JsonRequest,
  signal: AbortSignal,
): Promise<unknown> {
  const { ok, status, body } = await fetchWithTimeout(transport, request, signal);
  if (!ok) throw new StructuringError(classifyHttpError(status, body));
  if (body === undefined) throw new StructuringError('unavailable');
  return body;
}
