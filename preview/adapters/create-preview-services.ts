import { randomUUID } from 'expo-crypto';
import { defaultHashSha256 } from 'rxdb/plugins/core';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';

import type { Services } from '../../src/services/services';
import { systemClock } from '../../src/services/system-clock';
import { BrowserTimePicker } from './browser-time-picker';
import { createBrowserNotifications } from './create-browser-notifications';
import { createHtmlAudioPlayer } from './create-html-audio-player';
import { openWasmDatabase } from './open-wasm-database';
import { previewFileTransfer } from './preview-file-transfer';

export function createPreviewServices(
  assets: { contentDatabaseAssetId: number } & Pick<Services, 'audioRecordings'>,
): Services {
  const copyText = (text: string) => navigator.clipboard.writeText(text);
  return {
    openContentDatabase: () => openWasmDatabase(assets.contentDatabaseAssetId),
    userDataStorage: { databaseName: 'user-data', storage: getRxStorageDexie(), hashFunction: defaultHashSha256 },
    audioPlayer: createHtmlAudioPlayer(),
    audioRecordings: assets.audioRecordings,
    clock: systemClock,
    notifications: createBrowserNotifications(),
    TimePicker: BrowserTimePicker,
    randomSource: { getFraction: Math.random, createUuid: randomUUID },
    fileTransfer: previewFileTransfer,
    // Desktop browsers have no share sheet, so the clipboard stands in for it.
    textSharing: { copyText, shareText: copyText },
    setColorScheme: () => undefined,
    haptics: { playLightImpact: () => undefined },
  };
}
