import { getDocumentAsync } from 'expo-document-picker';

import type { FileTransfer } from '../../src/services/file-transfer';

export const previewFileTransfer: FileTransfer = {
  // Desktop browsers have no share sheet, so a download stands in for it.
  async shareTextFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickTextFile(maxByteCount) {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return { status: 'cancelled' };
    return file.size > maxByteCount ? { status: 'tooLarge' } : { status: 'picked', text: await file.text() };
  },
};
