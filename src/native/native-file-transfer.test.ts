import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { nativeFileTransfer } from './native-file-transfer';

const mockFiles = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...segments: string[]) {
    const uri = segments.join('/');
    return {
      uri,
      size: mockFiles.get(uri)?.length,
      create: () => mockFiles.set(uri, ''),
      write: (text: string) => mockFiles.set(uri, text),
      text: async () => mockFiles.get(uri),
      delete: () => mockFiles.delete(uri),
    };
  },
}));

const FILE = { name: 'export.json', mimeType: 'application/json', text: '{}' };

function setPickedText(text: string) {
  const asset = { uri: 'file:///cache/picked.json', name: 'picked.json', lastModified: 0 };
  mockFiles.set(asset.uri, text);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(() => mockFiles.clear());

it('writes the file to the cache directory and shares it', async () => {
  await nativeFileTransfer.shareTextFile(FILE);

  expect(mockFiles.get('file:///cache/export.json')).toBe('{}');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/export.json', { mimeType: 'application/json' });
});

it('rejects when the share sheet fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share the file'));

  await expect(nativeFileTransfer.shareTextFile(FILE)).rejects.toThrow('Failed to share the file');
});

it.each([
  [5, { status: 'picked', text: '12345' }],
  [4, { status: 'tooLarge' }],
])('picks a file of 5 bytes with a limit of %i', async (maxByteCount, expectedResult) => {
  setPickedText('12345');

  expect(await nativeFileTransfer.pickTextFile(maxByteCount)).toEqual(expectedResult);
});

it('deletes the copy that the picker made', async () => {
  setPickedText('12345');

  await nativeFileTransfer.pickTextFile(100);

  expect(mockFiles.size).toBe(0);
});

it('reports a cancelled picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFileTransfer.pickTextFile(100)).toEqual({ status: 'cancelled' });
});
