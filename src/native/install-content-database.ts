import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

export interface BundledContent {
  contentDatabaseAssetId: number;
  contentHash: string;
}

const CONTENT_FILE_PREFIX = 'content-';

/**
 * Copies the bundled database into the directory that is excluded from backups, unless it is already there, and
 * deletes other versions of it. The copy is not atomic, so it gets its final name only when it is complete.
 */
export async function installContentDatabase({ contentDatabaseAssetId, contentHash }: BundledContent): Promise<File> {
  const directory = new Directory(Paths.document, 'SQLite');
  const databaseFile = new File(directory, `${CONTENT_FILE_PREFIX}${contentHash}.db`);
  directory.create({ idempotent: true });

  for (const entry of directory.list()) {
    if (entry.name.startsWith(CONTENT_FILE_PREFIX) && entry.name !== databaseFile.name) entry.delete();
  }

  if (!databaseFile.exists) {
    const { localUri } = await Asset.fromModule(contentDatabaseAssetId).downloadAsync();
    if (!localUri) throw new Error(`Asset ${contentDatabaseAssetId} (content.db) has no local URI`);
    const temporaryFile = new File(directory, `${databaseFile.name}.tmp`);
    await new File(localUri).copy(temporaryFile);
    temporaryFile.rename(databaseFile.name);
  }
  return databaseFile;
}
