import fs from 'node:fs';

/**
 * Replaces the file atomically, so that an interrupted build leaves no partial file. An unchanged file is not
 * touched, so that a running Metro server does not reload.
 */
export function writeChangedFile(filePath: string, contents: string | Uint8Array): void {
  if (fs.existsSync(filePath) && fs.readFileSync(filePath).equals(Buffer.from(contents))) return;
  const temporaryPath = `${filePath}.tmp`;
  fs.writeFileSync(temporaryPath, contents);
  fs.renameSync(temporaryPath, filePath);
}
