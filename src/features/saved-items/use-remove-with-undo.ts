import { useCallback } from 'react';

import { capitalizeText } from '../../domain/text/capitalize-text';
import { formatCount } from '../../domain/text/format-count';
import { type Snackbar, useShowSnackbar } from '../../ui/snackbar';
import type { RestoreItem } from '../../user-data/saved-item-stores';

type ItemNoun = 'bookmark' | 'note' | 'passage';

interface Removal {
  noun: ItemNoun;
  restoreItem: RestoreItem;
}

interface UndoSnackbar extends Snackbar {
  removals: Removal[];
}

/**
 * Returns a function that awaits `operations`, offers Undo, and resolves with whether they succeeded. A removal made
 * while Undo is showing joins the earlier ones, so that none of them loses its undo.
 */
export function useRemoveWithUndo(): (noun: ItemNoun, ...operations: Promise<RestoreItem>[]) => Promise<boolean> {
  const showSnackbar = useShowSnackbar();

  return useCallback(
    async (noun, ...operations) => {
      function createUndoSnackbar(removals: Removal[], message = formatRemovals(removals)): UndoSnackbar {
        const undoRemovals = () =>
          restoreItems(removals).catch(() => showSnackbar(createUndoSnackbar(removals, 'Couldn’t undo, try again')));
        return { message, removals, action: { label: 'Undo', onPress: () => void undoRemovals() } };
      }

      try {
        const removals = (await Promise.all(operations)).map((restoreItem) => ({ noun, restoreItem }));
        showSnackbar((snackbar) => createUndoSnackbar([...getRemovals(snackbar), ...removals]));
        return true;
      } catch {
        const message = `Couldn’t remove the ${noun}, try again`;
        showSnackbar((snackbar) => (getRemovals(snackbar).length > 0 ? { ...snackbar, message } : { message }));
        return false;
      }
    },
    [showSnackbar],
  );
}

function getRemovals(snackbar: Snackbar | UndoSnackbar | null): Removal[] {
  return snackbar && 'removals' in snackbar ? snackbar.removals : [];
}

async function restoreItems(removals: Removal[]): Promise<void> {
  for (const { restoreItem } of [...removals].reverse()) await restoreItem();
}

function formatRemovals(removals: Removal[]): string {
  const nouns = [...new Set(removals.map((removal) => removal.noun))];
  const noun = nouns.length === 1 ? nouns.join() : 'item';
  return `${removals.length === 1 ? capitalizeText(noun) : formatCount(removals.length, noun)} removed`;
}
