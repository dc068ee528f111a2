import { z } from 'zod';
import type { AiProvider, Settings } from '../settings';

export interface AiEndpoint {
  provider: AiProvider;
  /** Without a trailing slash. */
  baseUrl: string;
  model: string;
}

export interface AiConnection extends AiEndpoint {
  apiKey: string;
}

export interface AiConnectionFormValues extends Omit<AiConnection, 'provider'> {
  provider: AiProvider | null;
}

export const AI_PROVIDERS = ['gemini', 'openaiCompatible'] as const satisfies AiProvider[];

export const AI_PROVIDER_LABELS: Record<AiProvider, string> = {
  gemini: 'Google Gemini',
  openaiCompatible: 'OpenAI-compatible',
};

// Anything else is invalid in a header value, or can make one host name look like another.
const VISIBLE_ASCII_PATTERN = /^[\x21-\x7e]*$/;

/** Returns null unless `text` is an HTTPS URL without credentials, a query or a fragment. */
function parseBaseUrl(text: string): URL | null {
  if (!/^https:\/\/[^?#@\\]+$/i.test(text) || !VISIBLE_ASCII_PATTERN.test(text)) return null;
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Returns the host with its port, or null for an invalid `baseUrl`. */
export function findHost(baseUrl: string): string | null {
  return parseBaseUrl(baseUrl.trim())?.host ?? null;
}

/** Returns null until AI is set up. Settings can come from a backup file, so the URL is checked again. */
export function findAiEndpoint({
  aiProvider: provider,
  aiBaseUrl: baseUrl,
  aiModel: model,
}: Settings): (AiEndpoint & { host: string }) | null {
  const host = findHost(baseUrl);
  return provider === null || host === null ? null : { provider, baseUrl, model, host };
}

/** An empty `apiKey` keeps the stored key. Its prefix and length are the provider's to judge. */
export const aiConnectionSchema: z.ZodType<AiConnection, AiConnectionFormValues> = z.object({
  provider: z.enum(AI_PROVIDERS).nullable().pipe(z.enum(AI_PROVIDERS, 'Choose a provider.')),
  baseUrl: z
    .string()
    .trim()
    .regex(/^https:\/\//i, 'Enter an address that starts with https://.')
    .refine((text) => parseBaseUrl(text) !== null, 'Enter only the address, such as https://example.com/v1.')
    .transform((text) => text.replace(/\/+$/, '')),
  model: z
    .string()
    .trim()
    .min(1, 'Enter the model’s name.')
    .regex(VISIBLE_ASCII_PATTERN, 'Enter the name as your provider lists it, without spaces.'),
  apiKey: z
    .string()
    .trim()
    .regex(VISIBLE_ASCII_PATTERN, 'A key has no spaces or accents. Copy it again from your provider.'),
});
