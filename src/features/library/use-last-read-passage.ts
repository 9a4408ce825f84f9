import { useMemo } from 'react';

import { useContent } from '../../content/content-context';
import { findPassage } from '../../content/passage-queries';
import type { PassageSummary } from '../../domain/library/passage';
import { useUiState } from '../../user-data/user-data-context';

export function useLastReadPassage(): PassageSummary | undefined {
  const { database } = useContent();
  const lastReadPassageId = useUiState('lastReadPassageId');
  return useMemo(
    () => (lastReadPassageId ? findPassage(database, lastReadPassageId) : undefined),
    [database, lastReadPassageId],
  );
}
