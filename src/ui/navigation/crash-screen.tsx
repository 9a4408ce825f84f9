import type { ErrorBoundaryProps } from 'expo-router';

import { ErrorScreen } from '../error-screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="Your notes and progress are safe."
      error={error}
      onRetry={() => void retry()}
    />
  );
}
