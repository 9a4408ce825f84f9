import type { FilePickResult, FileTransfer, TextFile } from '../../src/services/file-transfer';

export class FakeFileTransfer implements FileTransfer {
  sharedFiles: TextFile[] = [];
  shareError: Error | undefined;
  /** The text of the file that the user picks. Without one, the user cancels. */
  textToPick: string | undefined;

  async shareTextFile(file: TextFile) {
    if (this.shareError) throw this.shareError;
    this.sharedFiles.push(file);
  }

  async pickTextFile(maxByteCount: number): Promise<FilePickResult> {
    if (this.textToPick === undefined) return { status: 'cancelled' };
    if (Buffer.byteLength(this.textToPick) > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', text: this.textToPick };
  }
}
