import { z } from 'zod';
import type { StructuringFailure } from '../../domain/structuring/StructuringError';

const errorBodySchema = z.object({
  error: z.object({
    code: z.unknown().optional(),
    status: z.unknown().optional(),
    details: z.array(z.object({ reason: z.unknown().optional() })).catch([]),
  }),
});

const FAILURES_BY_ERROR_CODE = new Map<unknown, StructuringFailure>([
  ['API_KEY_INVALID', 'keyInvalid'],
  ['FAILED_PRECONDITION', 'noCredit'],
  ['insufficient_quota', 'noCredit'],
]);

const FAILURES_BY_STATUS: Record<number, StructuringFailure> = {
  401: 'keyInvalid',
  402: 'noCredit',
  404: 'misconfigured',
  405: 'misconfigured',
  408: 'unavailable',
  429: 'rateLimited',
};

function listErrorCodes(body: unknown): unknown[] {
  // Gemini's OpenAI-compatible endpoint wraps its error in an array.
  const error = errorBodySchema.safeParse(Array.isArray(body) ? body[0] : body).data?.error;
  return error ? [error.code, error.status, ...error.details.map(({ reason }) => reason)] : [];
}

/** Serves both protocols, because an OpenAI-compatible endpoint can answer with Google's errors. */
export function classifyHttpError(status: number, body: unknown): StructuringFailure {
  const [codeFailure] = listErrorCodes(body).flatMap((code) => FAILURES_BY_ERROR_CODE.get(code) ?? []);
  const failure = codeFailure ?? FAILURES_BY_STATUS[status];
  if (failure) return failure;
  // A body that is not JSON comes from a proxy, and says nothing about the key or the model.
  if (status >= 500 || body === undefined) return 'unavailable';
  return status === 403 ? 'keyInvalid' : 'misconfigured';
}
