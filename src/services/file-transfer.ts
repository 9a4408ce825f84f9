export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export type FilePickResult = { status: 'picked'; text: string } | { status: 'tooLarge' } | { status: 'cancelled' };

export interface FileTransfer {
  /** Offers `file` to the share sheet. Resolves when the user cancels, too. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Opens the file picker. A file of more than `maxByteCount` bytes is not read. */
  pickTextFile(maxByteCount: number): Promise<FilePickResult>;
}
