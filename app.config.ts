import type { ConfigContext, ExpoConfig } from 'expo/config';

/** app.json is the release configuration. `APP_VARIANT=debug` restores the permission needed to reach Metro. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (process.env.APP_VARIANT !== 'debug') return config;
  const blockedPermissions = config.android?.blockedPermissions?.filter(
    (name) => name !== 'android.permission.INTERNET',
  );
  return { ...config, android: { ...config.android, blockedPermissions } };
}
