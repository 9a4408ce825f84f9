import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer } from '../services/file-transfer';

export const nativeFileTransfer: FileTransfer = {
  // The file is left for the system to purge: on Android the receiving app may read it after `shareAsync` resolves.
  async shareTextFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  // Any type can be picked, because mail and cloud apps often label JSON as application/octet-stream.
  async pickTextFile(maxByteCount) {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return { status: 'cancelled' };
    const cachedCopy = new File(assets[0].uri);
    try {
      if (cachedCopy.size > maxByteCount) return { status: 'tooLarge' };
      return { status: 'picked', text: await cachedCopy.text() };
    } finally {
      cachedCopy.delete();
    }
  },
};
