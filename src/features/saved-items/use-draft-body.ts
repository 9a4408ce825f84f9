import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { Target } from '../../domain/saved-items/target';
import { useReportFailure } from '../../ui/use-report-failure';
import { useUserData } from '../../user-data/user-data-context';

export const DRAFT_INTERVAL_MS = 500;

/**
 * Holds the editor's text and stores it as the draft of `target`, which must keep its identity: at most
 * `DRAFT_INTERVAL_MS` after a change, and at once when the app leaves the foreground or the editor unmounts.
 */
export function useDraftBody(target: Target, initialBody: string) {
  const { notes } = useUserData();
  const reportFailure = useReportFailure();
  const [body, setBody] = useState(initialBody);
  const pendingRef = useRef<{ body: string; timeoutId: ReturnType<typeof setTimeout> }>(undefined);

  const flushDraft = useCallback(() => {
    const pending = pendingRef.current;
    if (!pending) return;
    pendingRef.current = undefined;
    clearTimeout(pending.timeoutId);
    reportFailure(notes.saveDraft(target, pending.body), 'Couldn’t save a draft of this note');
  }, [notes, reportFailure, target]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushDraft);
    return () => {
      subscription.remove();
      flushDraft();
    };
  }, [flushDraft]);

  function changeBody(nextBody: string) {
    setBody(nextBody);
    const timeoutId = pendingRef.current?.timeoutId ?? setTimeout(flushDraft, DRAFT_INTERVAL_MS);
    pendingRef.current = { body: nextBody, timeoutId };
  }

  return { body, changeBody, flushDraft };
}
