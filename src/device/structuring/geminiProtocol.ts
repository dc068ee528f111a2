import { z } from 'zod';
import { createInstructions, createReplySchema } from '../../domain/structuring/instructions';
import { StructuringError } from '../../domain/structuring/StructuringError';
import type { ProviderProtocol } from './ProviderProtocol';

const TRUNCATION_REASONS = ['MAX_TOKENS', 'CONTINUATION'];

const partSchema = z.object({ text: z.string().optional(), thought: z.boolean().optional() });
const candidateSchema = z.object({
  finishReason: z.string().default(''),
  content: z.object({ parts: z.array(partSchema).optional() }).optional(),
});
const responseSchema = z.object({
  candidates: z.array(candidateSchema).optional(),
  promptFeedback: z.object({}).optional(),
  modelVersion: z.string().optional(),
});

/** Gemini's generateContent. */
export const geminiProtocol: ProviderProtocol = {
  createRequest({ baseUrl, model, apiKey }, template, maskedText) {
    // Google's model list shows each id with this prefix.
    const modelId = model.replace(/^models\//, '');
    return {
      url: `${baseUrl}/models/${encodeURIComponent(modelId)}:generateContent`,
      headers: { 'x-goog-api-key': apiKey },
      body: {
        systemInstruction: { parts: [{ text: createInstructions(template) }] },
        contents: [{ role: 'user', parts: [{ text: maskedText }] }],
        generationConfig: {
          responseMimeType: 'application/json',
          responseJsonSchema: createReplySchema(template),
          // The default level risks the timeout. Other model families may reject the field.
          ...(modelId.startsWith('gemini-3') && { thinkingConfig: { thinkingLevel: 'LOW' } }),
        },
        // Newer paid projects store requests by default.
        store: false,
      },
    };
  },

  readReply(body) {
    const response = responseSchema.safeParse(body).data;
    if (!response?.candidates && !response?.promptFeedback) throw new StructuringError('misconfigured');
    const candidate = response.candidates?.[0];
    if (candidate && TRUNCATION_REASONS.includes(candidate.finishReason))
      throw new StructuringError('truncated');
    // A blocked prompt has no candidate.
    if (candidate?.finishReason !== 'STOP') throw new StructuringError('blocked');
    const answerParts = candidate.content?.parts?.filter((part) => !part.thought) ?? [];
    return { text: answerParts.map((part) => part.text ?? '').join(''), model: response.modelVersion };
  },
};
