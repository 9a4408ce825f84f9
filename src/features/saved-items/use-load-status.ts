import { useSyncExternalStore } from 'react';

import type { LiveItems } from '../../user-data/item-store';

export function useLoadStatus({ subscribe, getValue }: LiveItems<unknown>) {
  return useSyncExternalStore(subscribe, () => getValue().status);
}
