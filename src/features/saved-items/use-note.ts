import type { Target } from '../../domain/saved-items/target';
import { useUserData } from '../../user-data/user-data-context';
import { useTargetItem } from './use-target-item';

/** `latestVersion` is the draft of `target` when it has one, and otherwise its note. */
export function useNote(target: Target) {
  const { notes } = useUserData();
  const note = useTargetItem(notes, target);
  const draft = useTargetItem(notes.drafts, target);
  return { note, draft, latestVersion: draft ?? note };
}
