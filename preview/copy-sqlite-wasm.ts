import fs from 'node:fs';
import path from 'node:path';

const packageDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/package.json'));

for (const fileName of ['sqlite3.mjs', 'sqlite3.wasm']) {
  fs.cpSync(path.join(packageDirectory, 'sqlite-wasm/jswasm', fileName), path.join(__dirname, 'public', fileName));
}
