import { useCallback } from 'react';

import { capitalizeText } from '../../domain/text/capitalize-text';
import { formatCount } from '../../domain/text/format-count';
import { type Snackbar, useShowSnackbar } from '../../ui/snackbar';
import type { RestoreItem } from '../../user-data/saved-item-stores';

type ItemNoun = 'bookmark' | 'note' | 'passage';

interface Removal {
  noun: ItemNoun;
  itemCount: number;
  restoreItem: RestoreItem;
}

interface UndoSnackbar extends Snackbar {
  removals: Removal[];
}

type RemoveWithUndo = (noun: ItemNoun, operation: Promise<RestoreItem>, itemCount?: number) => Promise<boolean>;

/**
 * Returns a function that awaits `operation`, offers Undo, and resolves with whether it succeeded. A removal made
 * while Undo is showing joins the earlier ones, so that none of them loses its undo.
 */
export function useRemoveWithUndo(): RemoveWithUndo {
  const showSnackbar = useShowSnackbar();
  const showUndoSnackbar = useShowSnackbar('undoRemoval');

  return useCallback(
    async (noun, operation, itemCount = 1) => {
      function offerUndo(newRemovals: Removal[], message?: string) {
        showUndoSnackbar((snackbar): UndoSnackbar => {
          const removals = [...getRemovals(snackbar), ...newRemovals];
          const undoRemovals = () =>
            restoreItems(removals).catch(() => offerUndo(removals, 'Couldn’t undo, try again'));
          const action = { label: 'Undo', onPress: () => void undoRemovals() };
          return { message: message ?? formatRemovals(removals), removals, action };
        });
      }

      try {
        offerUndo([{ noun, itemCount, restoreItem: await operation }]);
        return true;
      } catch {
        showSnackbar({ message: `Couldn’t remove the ${itemCount === 1 ? noun : `${noun}s`}, try again` });
        return false;
      }
    },
    [showSnackbar, showUndoSnackbar],
  );
}

function getRemovals(snackbar: Snackbar | UndoSnackbar | undefined): Removal[] {
  return snackbar && 'removals' in snackbar ? snackbar.removals : [];
}

async function restoreItems(removals: Removal[]): Promise<void> {
  for (const { restoreItem } of [...removals].reverse()) await restoreItem();
}

function formatRemovals(removals: Removal[]): string {
  const nouns = [...new Set(removals.map((removal) => removal.noun))];
  const noun = nouns.length === 1 ? nouns.join() : 'item';
  const itemCount = removals.reduce((sum, removal) => sum + removal.itemCount, 0);
  return `${itemCount === 1 ? capitalizeText(noun) : formatCount(itemCount, noun)} removed`;
}
