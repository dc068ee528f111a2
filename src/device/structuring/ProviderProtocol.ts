import type { RecordTemplate } from '../../domain/clinicalRecord';
import type { AiConnection } from '../../domain/structuring/aiConnection';
import type { JsonRequest } from './postJson';

export interface ProviderReply {
  text: string;
  /** The model that answered, which differs from the requested one when the provider reroutes an id. */
  model: string | null | undefined;
}

/** The wire format of one provider. */
export interface ProviderProtocol {
  createRequest(connection: AiConnection, template: RecordTemplate, maskedText: string): JsonRequest;
  /** Reads the body of a successful response. Throws a `StructuringError` unless the reply is complete. */
  readReply(body: unknown): ProviderReply;
}
