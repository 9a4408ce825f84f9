import { useCallback } from 'react';

import { useShowSnackbar } from './snackbar';

/** Returns a function that shows `message` if `operation` rejects. Every write that a user starts goes through it. */
export function useReportFailure(): (operation: Promise<unknown>, message: string) => void {
  const showSnackbar = useShowSnackbar();
  return useCallback((operation, message) => void operation.catch(() => showSnackbar({ message })), [showSnackbar]);
}
