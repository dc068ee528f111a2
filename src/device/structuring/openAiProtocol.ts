import { z } from 'zod';
import { createInstructions, createReplySchema } from '../../domain/structuring/instructions';
import { StructuringError } from '../../domain/structuring/StructuringError';
import type { ProviderProtocol } from './ProviderProtocol';

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
});
const responseSchema = z.object({ choices: z.array(choiceSchema), model: z.string().nullish() });

/** Chat completions, as OpenAI and compatible servers implement them. */
export const openAiProtocol: ProviderProtocol = {
  createRequest: ({ baseUrl, model, apiKey }, template, maskedText) => ({
    url: `${baseUrl}/chat/completions`,
    headers: { Authorization: `Bearer ${apiKey}` },
    body: {
      model,
      messages: [
        { role: 'system', content: createInstructions(template) },
        { role: 'user', content: maskedText },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'clinical_record', strict: true, schema: createReplySchema(template) },
      },
    },
  }),

  readReply(body) {
    const response = responseSchema.safeParse(body).data;
    if (!response) throw new StructuringError('misconfigured');
    const choice = response.choices[0];
    const finishReason = choice?.finish_reason?.toLowerCase();
    if (finishReason === 'length') throw new StructuringError('truncated');
    if (finishReason !== 'stop' || choice?.message?.refusal) throw new StructuringError('blocked');
    return { text: choice?.message?.content ?? '', model: response.model };
  },
};
