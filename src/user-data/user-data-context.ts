import { useSyncExternalStore } from 'react';

import type { Settings } from '../domain/settings/settings';
import { createRequiredContext } from '../services/create-required-context';
import { useLiveValue } from './live-value';
import type { UiState } from './ui-state-repository';
import type { UserData } from './user-data';

export const [UserDataContext, useUserData] = createRequiredContext<UserData>('UserDataContext');

export function useSettings(): Settings {
  return useLiveValue(useUserData().settings);
}

/** Re-renders only when the value of `key` changes. */
export function useUiState<Key extends keyof UiState>(key: Key): UiState[Key] {
  const { subscribe, getValue } = useUserData().uiState;
  return useSyncExternalStore(subscribe, () => getValue()[key]);
}
