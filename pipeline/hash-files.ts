import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

/** Returns a digest of the names and contents of `inputPaths`, which are files or directories. */
export function hashFiles(inputPaths: string[]): string {
  const hash = createHash('sha256');
  for (const filePath of inputPaths.filter((inputPath) => fs.existsSync(inputPath)).flatMap(listFiles)) {
    hash.update(filePath).update(fs.readFileSync(filePath));
  }
  return hash.digest('hex');
}

function listFiles(inputPath: string): string[] {
  if (!fs.statSync(inputPath).isDirectory()) return [inputPath];
  return fs
    .readdirSync(inputPath)
    .sort()
    .flatMap((name) => listFiles(path.join(inputPath, name)));
}
