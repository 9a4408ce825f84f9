import { ExpoRoot } from 'expo-router';

import type { Services } from '../services/services';
import { preloadStyleSheets, useTheme } from '../ui/theme/theme';
import { usePreload } from '../ui/use-preload';
import { AppShell } from './app-shell';

const routeContext = require.context('../app');

export function App({ services }: { services: Services }) {
  return (
    <AppShell services={services}>
      <Routes />
    </AppShell>
  );
}

function Routes() {
  const theme = useTheme();
  usePreload(() => {
    loadRouteModules();
    preloadStyleSheets(theme);
  });
  return <ExpoRoot context={routeContext} />;
}

/** The router would otherwise evaluate each screen's modules during the tap that first opens it. */
function loadRouteModules(): void {
  for (const path of routeContext.keys()) routeContext(path);
}
