import { updateSettings } from '../../database/settings';
import type { Settings } from '../../domain/settings';
import { useWrite } from '../storage/useWrite';

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const executeWrite = useWrite();
  return (changes) => executeWrite((database) => updateSettings(database, changes));
}
