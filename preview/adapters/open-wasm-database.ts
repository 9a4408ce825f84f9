import type initializeSqlite from '@sqlite.org/sqlite-wasm';
import { Asset } from 'expo-asset';

import { createSqlDatabase } from '../../src/services/create-sql-database';
import type { SqlDatabase } from '../../src/services/sql-database';

// expo-sqlite's web build lacks FTS5. Metro cannot bundle sqlite-wasm, so it is served from preview/public.
const SQLITE_MODULE_URL = '/sqlite3.mjs';

export async function openWasmDatabase(assetId: number): Promise<SqlDatabase> {
  const [{ capi, oo1, wasm }, bytes] = await Promise.all([loadSqlite(), fetchAsset(assetId)]);
  const database = new oo1.DB();
  const pointer = wasm.allocFromTypedArray(bytes);
  database.checkRc(
    capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, capi.SQLITE_DESERIALIZE_READONLY),
  );
  const textDecoder = new TextDecoder();
  return createSqlDatabase((sql) => {
    const statement = database.prepare(sql);
    const columnNames = statement.getColumnNames();
    // `get` finds the end of a string one byte at a time, which takes longer than the query.
    const readColumn = (index: number) =>
      capi.sqlite3_column_type(statement, index) === capi.SQLITE_TEXT
        ? textDecoder.decode(statement.getBlob(index) ?? undefined)
        : statement.get(index);
    return (parameters) => {
      statement.reset(true);
      if (parameters.length > 0) statement.bind(parameters);
      const rows: unknown[] = [];
      while (statement.step())
        rows.push(Object.fromEntries(columnNames.map((name, index) => [name, readColumn(index)])));
      return rows;
    };
  });
}

async function loadSqlite() {
  const module = (await import(/* @metro-ignore */ SQLITE_MODULE_URL)) as { default: typeof initializeSqlite };
  return module.default();
}

async function fetchAsset(assetId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  if (!response.ok) throw new Error(`Fetching ${response.url} failed with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
