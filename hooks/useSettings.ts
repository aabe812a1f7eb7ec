import { useAppState } from '@/contexts/appStore';
import type { AppSettings } from '@/types/records';

import { useRepositoryMutation } from './useRepositoryMutation';

export function useSettings() {
  const settings = useAppState((state) => state.settings);
  const runMutation = useRepositoryMutation();

  /** Resolves to whether the change was saved. */
  function updateSettings(changes: Partial<AppSettings>): Promise<boolean> {
    return runMutation((repository) => repository.updateSettings(changes));
  }

  return { settings, updateSettings };
}
