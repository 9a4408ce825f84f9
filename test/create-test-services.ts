import type { Services } from '../src/services/services';
import { createTestStorage } from './create-test-storage';
import { createSeededRandomSource } from './fakes/create-seeded-random-source';
import { createFakeRecordings, FakeAudioPlayer } from './fakes/fake-audio-player';
import { FakeClock } from './fakes/fake-clock';
import { FakeFileTransfer } from './fakes/fake-file-transfer';
import { FakeNotifications } from './fakes/fake-notifications';
import { FakeTimePicker } from './fakes/fake-time-picker';
import { openSqlDatabase } from './open-sql-database';

/** Real SQLite and RxDB on the sample library, and fakes for the device. */
export function createTestServices() {
  return {
    openContentDatabase: async () => openSqlDatabase(),
    userDataStorage: createTestStorage(),
    audioPlayer: new FakeAudioPlayer(),
    audioRecordings: createFakeRecordings(),
    clock: new FakeClock(),
    notifications: new FakeNotifications(),
    TimePicker: FakeTimePicker,
    randomSource: createSeededRandomSource(),
    fileTransfer: new FakeFileTransfer(),
    textSharing: {
      copyText: jest.fn(async (_text: string) => {}),
      shareText: jest.fn(async (_text: string) => {}),
    },
    setColorScheme: jest.fn(),
    haptics: { playLightImpact: jest.fn() },
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
