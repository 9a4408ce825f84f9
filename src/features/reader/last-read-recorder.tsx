import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useReportFailure } from '../../ui/use-report-failure';
import { useUserData } from '../../user-data/user-data-context';

/** Stores `passageId` for "Continue" whenever the screen has focus. `useFocusEffect` renders its component twice. */
export function LastReadRecorder({ passageId }: { passageId: string }) {
  const { uiState } = useUserData();
  const reportFailure = useReportFailure();
  useFocusEffect(
    useCallback(
      () => reportFailure(uiState.setValue('lastReadPassageId', passageId), 'Couldn’t save your place'),
      [passageId, reportFailure, uiState],
    ),
  );
  return null;
}
