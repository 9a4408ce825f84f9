import type { HashFunction, RxStorage } from 'rxdb';

import type { AudioPlayer, AudioRecordings } from './audio-player';
import type { FileTransfer } from './file-transfer';
import type { Notifications } from './notifications';
import type { SqlDatabase } from './sql-database';
import type { TimePicker } from './time-picker';

export interface UserDataStorage {
  databaseName: string;
  storage: RxStorage<unknown, unknown>;
  hashFunction: HashFunction;
}

export interface Clock {
  getNow(): Date;
}

export interface RandomSource {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  createUuid(): string;
}

interface TextSharing {
  copyText(text: string): Promise<void>;
  /** Opens the share sheet. Resolves when the user cancels, too. */
  shareText(text: string): Promise<void>;
}

interface Haptics {
  playLightImpact(): void;
}

export type ColorScheme = 'light' | 'dark' | 'unspecified';

/** Everything that differs between the phone, the browser preview and tests. An entry point supplies it. */
export interface Services {
  openContentDatabase(): Promise<SqlDatabase>;
  userDataStorage: UserDataStorage;
  audioPlayer: AudioPlayer;
  audioRecordings: AudioRecordings;
  clock: Clock;
  notifications: Notifications;
  TimePicker: TimePicker;
  randomSource: RandomSource;
  fileTransfer: FileTransfer;
  textSharing: TextSharing;
  haptics: Haptics;
  /** Sets the scheme of system dialogs and pickers. `unspecified` follows the device. */
  setColorScheme: (colorScheme: ColorScheme) => void;
}
