import { setStringAsync } from 'expo-clipboard';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform, Share } from 'react-native';

import { createNativeServices } from './create-native-services';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const { textSharing, haptics, randomSource } = createNativeServices({
  contentDatabaseAssetId: 1,
  contentHash: 'aaa',
  audioRecordings: {},
});

describe('textSharing', () => {
  it('copies text to the clipboard', async () => {
    await textSharing.copyText('Text');

    expect(setStringAsync).toHaveBeenCalledWith('Text');
  });

  it('rejects when the clipboard fails', async () => {
    jest.mocked(setStringAsync).mockRejectedValueOnce(new Error('Clipboard unavailable'));

    await expect(textSharing.copyText('Text')).rejects.toThrow('Clipboard unavailable');
  });

  it('shares text as the message, the only field that both platforms send', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });

    await textSharing.shareText('Text');

    expect(share).toHaveBeenCalledWith({ message: 'Text' });
  });

  it('resolves when the user dismisses the share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'dismissedAction' });

    await expect(textSharing.shareText('Text')).resolves.toBeUndefined();
  });

  it('rejects when the share sheet fails', async () => {
    jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('Failed to open share dialog'));

    await expect(textSharing.shareText('Text')).rejects.toThrow('Failed to open share dialog');
  });
});

it('plays a light impact through the system’s touch feedback', () => {
  haptics.playLightImpact();

  const isAndroid = Platform.OS === 'android';
  expect(jest.mocked(performAndroidHapticsAsync).mock.calls).toEqual(isAndroid ? [['virtual-key']] : []);
  expect(jest.mocked(impactAsync).mock.calls).toEqual(isAndroid ? [] : [['light']]);
});

it('creates UUIDs with expo-crypto, since Hermes has no global crypto', () => {
  expect(randomSource.createUuid()).toBe('native-uuid');
});
