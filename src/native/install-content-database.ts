import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

export interface BundledContent {
  contentDatabaseAssetId: number;
  contentHash: string;
}

const CONTENT_FILE_PREFIX = 'content-';

/**
 * Copies the bundled database into expo-sqlite's default directory unless it is there, deletes other versions of
 * it, and returns its file name. The copy is not atomic, so it gets its final name only when it is complete.
 */
export async function installContentDatabase({ contentDatabaseAssetId, contentHash }: BundledContent): Promise<string> {
  const directory = new Directory(Paths.document, 'SQLite');
  const fileName = `${CONTENT_FILE_PREFIX}${contentHash}.db`;
  directory.create({ idempotent: true });

  for (const entry of directory.list()) {
    if (entry.name.startsWith(CONTENT_FILE_PREFIX) && entry.name !== fileName) entry.delete();
  }

  if (!new File(directory, fileName).exists) {
    const { localUri } = await Asset.fromModule(contentDatabaseAssetId).downloadAsync();
    if (!localUri) throw new Error(`Asset ${contentDatabaseAssetId} (content.db) has no local URI`);
    const temporaryFile = new File(directory, `${fileName}.tmp`);
    await new File(localUri).copy(temporaryFile);
    temporaryFile.rename(fileName);
  }
  return fileName;
}
