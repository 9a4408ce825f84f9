import { type ErrorBoundaryProps, useNavigationContainerRef } from 'expo-router';

import { Button } from '../button';
import { ErrorScreen } from '../error-screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const navigationRef = useNavigationContainerRef();

  /** `retry` alone renders a deep link's screen again. `router` cannot leave it, because the stack is unmounted. */
  function resetNavigation() {
    navigationRef.resetRoot({ routes: navigationRef.getRootState().routes.map(({ name }) => ({ name })) });
  }

  return (
    <ErrorScreen
      title="Something went wrong"
      message="Your notes and progress are safe."
      error={error}
      onRetry={() => void retry()}
    >
      <Button variant="text" label="Open the Library" onPress={resetNavigation} />
    </ErrorScreen>
  );
}
