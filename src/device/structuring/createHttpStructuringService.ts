import type { AiProvider } from '../../domain/settings';
import type { AiConnection } from '../../domain/structuring/aiConnection';
import { parseReply } from '../../domain/structuring/parseReply';
import type { StructuringService } from '../../services/StructuringService';
import { geminiProtocol } from './geminiProtocol';
import { openAiProtocol } from './openAiProtocol';
import { postJson, type Transport } from './postJson';
import type { ProviderProtocol } from './ProviderProtocol';

const PROTOCOLS: Record<AiProvider, ProviderProtocol> = {
  gemini: geminiProtocol,
  openaiCompatible: openAiProtocol,
};

export function createHttpStructuringService(
  connection: AiConnection,
  transport: Transport,
): StructuringService {
  const protocol = PROTOCOLS[connection.provider];
  return {
    async structure(template, maskedText, signal) {
      const request = protocol.createRequest(connection, template, maskedText);
      const reply = protocol.readReply(await postJson(transport, request, signal));
      return { sections: parseReply(template, reply.text), model: reply.model || connection.model };
    },
  };
}
