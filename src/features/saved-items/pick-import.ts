import {
  type ExportData,
  InvalidExportError,
  MAX_IMPORT_MEGABYTES,
  parseExport,
} from '../../domain/saved-items/export-format';
import type { ImportPlan } from '../../domain/saved-items/plan-import';
import type { FileTransfer } from '../../services/file-transfer';
import type { ExportRepository } from '../../user-data/export-repository';

const BYTES_PER_MEGABYTE = 1_000_000;

export type PickedImport =
  { status: 'valid'; data: ExportData; plan: ImportPlan } | { status: 'invalid'; reason: string };

/** Lets the user pick a file, and plans its import without writing. Resolves with undefined when the user cancels. */
export async function pickImport(
  fileTransfer: FileTransfer,
  exports: ExportRepository,
): Promise<PickedImport | undefined> {
  try {
    const text = await pickText(fileTransfer);
    if (text === undefined) return undefined;
    const data = parseExport(text);
    return { status: 'valid', data, plan: await exports.previewImport(data) };
  } catch (error) {
    if (error instanceof InvalidExportError) return { status: 'invalid', reason: error.message };
    throw error;
  }
}

async function pickText(fileTransfer: FileTransfer): Promise<string | undefined> {
  // iOS rejects a file that is not text.
  const result = await fileTransfer.pickTextFile(MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE).catch(() => {
    throw new InvalidExportError('This file couldn’t be read as text. Choose the .json file that Export data made.');
  });
  if (result.status === 'tooLarge') {
    throw new InvalidExportError(`This file is larger than the ${MAX_IMPORT_MEGABYTES} MB that can be imported.`);
  }
  return result.status === 'picked' ? result.text : undefined;
}
