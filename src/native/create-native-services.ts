import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Appearance, Platform, Share } from 'react-native';

import type { Services } from '../services/services';
import { systemClock } from '../services/system-clock';
import { createNotifications } from './create-notifications';
import { createUserDataStorage } from './create-user-data-storage';
import { ExpoAudioPlayer } from './expo-audio-player';
import type { BundledContent } from './install-content-database';
import { nativeFileTransfer } from './native-file-transfer';
import { NativeTimePicker } from './native-time-picker';
import { openContentDatabase } from './open-content-database';

export function createNativeServices(assets: BundledContent & Pick<Services, 'audioRecordings'>): Services {
  return {
    openContentDatabase: () => openContentDatabase(assets),
    userDataStorage: createUserDataStorage(),
    audioPlayer: new ExpoAudioPlayer(),
    audioRecordings: assets.audioRecordings,
    clock: systemClock,
    notifications: createNotifications(),
    TimePicker: NativeTimePicker,
    randomSource: { getFraction: Math.random, createUuid: randomUUID },
    fileTransfer: nativeFileTransfer,
    textSharing: {
      async copyText(text) {
        await setStringAsync(text);
      },
      async shareText(text) {
        await Share.share({ message: text });
      },
    },
    haptics: { playLightImpact },
    setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
  };
}

/** On Android, `impactAsync` runs the vibrator directly, which buzzes and ignores the system's touch feedback setting. */
function playLightImpact(): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
  else void impactAsync(ImpactFeedbackStyle.Light);
}
