import type { RxStorageWriteError } from 'rxdb';

/** RxDB's bulk methods resolve with a list of the writes that failed. This rejects when that list is not empty. */
export async function awaitBulkWrite<Fields>(
  bulkWrite: Promise<{ error: RxStorageWriteError<Fields>[] }>,
): Promise<void> {
  const [failure] = (await bulkWrite).error;
  if (failure) throw new Error(`Writing record "${failure.documentId}" failed with status ${failure.status}`);
}
