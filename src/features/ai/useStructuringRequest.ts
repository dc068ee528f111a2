import { useEffect, useRef, useState } from 'react';
import type { RecordTemplate } from '../../domain/clinicalRecord';
import { findHost, type AiEndpoint } from '../../domain/structuring/aiConnection';
import { StructuringError, type StructuringFailure } from '../../domain/structuring/StructuringError';
import type { Services } from '../../services/Services';
import { useServices } from '../../services/ServicesContext';
import type { StructuringResult } from '../../services/StructuringService';
import { findAiKey } from './aiKey';

export type RequestFailure = StructuringFailure | 'keyMissing' | 'keyUnreadable';

export type RequestOutcome =
  { status: 'succeeded'; result: StructuringResult } | { status: 'failed'; failure: RequestFailure };

type RequestState = RequestOutcome | { status: 'idle' | 'sending' };

interface RequestParameters {
  endpoint: AiEndpoint;
  /** Takes the place of the stored key, unless it is empty. */
  typedKey?: string;
  template: RecordTemplate;
  text: string;
}

export interface StructuringRequest {
  state: RequestState;
  /** Resolves null after a cancellation. Never rejects. */
  sendRequest(parameters: RequestParameters): Promise<RequestOutcome | null>;
  /** Cancels a request in flight, and forgets the last outcome. */
  resetRequest(): void;
}

async function executeRequest(
  { secureStore, createStructuringService }: Services,
  { endpoint, typedKey, template, text }: RequestParameters,
  signal: AbortSignal,
): Promise<RequestOutcome> {
  let apiKey: string | null;
  try {
    apiKey = typedKey || (await findAiKey(secureStore, findHost(endpoint.baseUrl)));
  } catch {
    return { status: 'failed', failure: 'keyUnreadable' };
  }
  if (apiKey === null) return { status: 'failed', failure: 'keyMissing' };
  try {
    const service = createStructuringService({ ...endpoint, apiKey });
    return { status: 'succeeded', result: await service.structure(template, text, signal) };
  } catch (error) {
    return { status: 'failed', failure: error instanceof StructuringError ? error.failure : 'unavailable' };
  }
}

/** One request at a time. Unmounting cancels it, and the reply to a cancelled request is ignored. */
export function useStructuringRequest(): StructuringRequest {
  const services = useServices();
  const [state, setState] = useState<RequestState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function sendRequest(parameters: RequestParameters): Promise<RequestOutcome | null> {
    if (controllerRef.current) return null;
    const controller = (controllerRef.current = new AbortController());
    setState({ status: 'sending' });
    const outcome = await executeRequest(services, parameters, controller.signal);
    if (controller.signal.aborted) return null;
    controllerRef.current = null;
    setState(outcome);
    return outcome;
  }

  function resetRequest(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState({ status: 'idle' });
  }

  return { state, sendRequest, resetRequest };
}
