import { createHash } from 'node:crypto';
import fs from 'node:fs';

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { digestStringAsync } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { getMockContext } from 'expo-router/testing-library';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import type { ComponentType } from 'react';

import { createFakeExpoDatabase } from './fakes/create-fake-expo-database';
import { SAMPLE_DATABASE_PATH } from './paths';

jest.mock('../generated/assets', () => ({ contentHash: 'aaa', contentDatabaseAssetId: 1, audioRecordings: {} }), {
  virtual: true,
});
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), digestStringAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let RootComponent: ComponentType;

/** Resolves every asset to the sample library in jest-expo's in-memory file system, and opens databases from there. */
function mockDeviceStorage() {
  const bundledFile = new File(Paths.cache, 'bundled.db');
  bundledFile.write(new Uint8Array(fs.readFileSync(SAMPLE_DATABASE_PATH)));
  const asset: Asset = { downloaded: true, localUri: bundledFile.uri, downloadAsync: async () => asset } as Asset;
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);

  const userDatabase = createFakeExpoDatabase();
  jest.mocked(openDatabaseAsync).mockImplementation(async (fileName, _options, directoryUri) => {
    const database = directoryUri
      ? createFakeExpoDatabase(await new File(directoryUri, fileName).bytes())
      : userDatabase;
    return database as never;
  });
  jest.mocked(digestStringAsync).mockImplementation(async (_, text) => createHash('sha256').update(text).digest('hex'));
}

/** Runs index.tsx. Jest lacks Metro's `require.context` and gives each module its own `require`, hence the prototype. */
function runEntryPoint() {
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = () => getMockContext('src/app');
  try {
    jest.requireActual('../index');
  } finally {
    delete requirePrototype.context;
  }
}

beforeAll(() => {
  // The entry point never closes the user database, whose cleanup timer would keep Jest running.
  jest.useFakeTimers();
  // Hermes has no Web Crypto API, which RxDB uses by default.
  Reflect.deleteProperty(globalThis, 'crypto');
  mockDeviceStorage();
  runEntryPoint();
  RootComponent = jest.mocked(registerRootComponent).mock.calls[0]![0] as ComponentType;
});

it('keeps the splash screen visible before the first render', () => {
  expect(preventAutoHideAsync).toHaveBeenCalled();
});

it('installs the bundled database and opens the Library', async () => {
  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Sample Catechism' })).toBeVisible();
});

it('opens the Library again when Android recreates the activity in the same runtime', async () => {
  const { unmount } = render(<RootComponent />);
  await screen.findByRole('button', { name: 'Sample Catechism' });
  unmount();

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Sample Catechism' })).toBeVisible();
});
