import { useQuery } from '@tanstack/react-query';
import { findAiEndpoint, type AiEndpoint } from '../../domain/structuring/aiConnection';
import { useServices } from '../../services/ServicesContext';
import { useAppStatusChange } from '../../services/useAppStatusChange';
import { useSettings } from '../storage/StorageContext';
import { findAiKey } from './aiKey';

export type KeyStatus = 'loading' | 'saved' | 'missing' | 'unreadable';

export interface AiSetup {
  endpoint: AiEndpoint | null;
  host: string | null;
  keyStatus: KeyStatus;
}

/** The saved AI settings. The key itself is read only for a request, so that no cache holds it. */
export function useAiSetup(): AiSetup {
  const { secureStore } = useServices();
  const endpoint = findAiEndpoint(useSettings());
  const host = endpoint?.host ?? null;
  const query = useQuery({
    queryKey: ['hasAiKey', host],
    queryFn: async () => (await findAiKey(secureStore, host)) !== null,
  });
  // The iOS keychain is unavailable while the phone is locked.
  useAppStatusChange((status) => {
    if (status === 'active' && query.isError) void query.refetch();
  });

  function getKeyStatus(): KeyStatus {
    if (query.isError) return 'unreadable';
    if (query.isPending) return 'loading';
    return query.data ? 'saved' : 'missing';
  }
  return { endpoint, host, keyStatus: getKeyStatus() };
}
