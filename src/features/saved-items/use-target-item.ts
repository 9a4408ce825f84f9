import { useSyncExternalStore } from 'react';

import { getTargetKey, type Target } from '../../domain/saved-items/target';
import type { LiveItems } from '../../user-data/item-store';

/** Returns the item that `liveItems` has for `target`. */
export function useTargetItem<Item>({ subscribe, getValue }: LiveItems<Item>, target: Target): Item | undefined {
  return useSyncExternalStore(subscribe, () => getValue().items?.get(getTargetKey(target)));
}
