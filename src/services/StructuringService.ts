import type { RecordSections, RecordTemplate } from '../domain/clinicalRecord';
import type { AiConnection } from '../domain/structuring/aiConnection';

export interface StructuringResult {
  /** The sections of the template, or a single `Summary` when the reply could not be parsed. */
  sections: RecordSections;
  model: string;
}

export interface StructuringService {
  /** Rejects with a `StructuringError`. After `signal` aborts, the caller must ignore the outcome. */
  structure(template: RecordTemplate, maskedText: string, signal: AbortSignal): Promise<StructuringResult>;
}

export type StructuringServiceFactory = (connection: AiConnection) => StructuringService;
