import type initializeSqlite from '@sqlite.org/sqlite-wasm';
import { Asset } from 'expo-asset';

import { createSqlDatabase } from '../../src/services/create-sql-database';
import type { SqlDatabase } from '../../src/services/sql-database';

// expo-sqlite's web build lacks FTS5. Metro cannot bundle sqlite-wasm, so it is served from preview/public.
const SQLITE_MODULE_URL = '/sqlite3.mjs';

/** SQLite's C functions, without the argument conversions of `capi`, which take longer than most queries. */
type ColumnFunctions = Record<
  `sqlite3_column_${'type' | 'text' | 'bytes' | 'double'}`,
  (statementPointer: unknown, index: number) => number
>;

export async function openWasmDatabase(assetId: number): Promise<SqlDatabase> {
  const [{ capi, oo1, wasm }, bytes] = await Promise.all([loadSqlite(), fetchAsset(assetId)]);
  const database = new oo1.DB();
  const pointer = wasm.allocFromTypedArray(bytes);
  database.checkRc(
    capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, capi.SQLITE_DESERIALIZE_READONLY),
  );
  const textDecoder = new TextDecoder();
  const columnFunctions = wasm.exports as ColumnFunctions;

  /** The content database has no BLOB column. */
  function readColumn(statementPointer: unknown, index: number) {
    const type = columnFunctions.sqlite3_column_type(statementPointer, index);
    if (type === capi.SQLITE_NULL) return null;
    if (type !== capi.SQLITE_TEXT) return columnFunctions.sqlite3_column_double(statementPointer, index);
    const start = columnFunctions.sqlite3_column_text(statementPointer, index);
    const end = start + columnFunctions.sqlite3_column_bytes(statementPointer, index);
    return textDecoder.decode(wasm.heap8u().subarray(start, end));
  }

  return createSqlDatabase((sql) => {
    const statement = database.prepare(sql);
    const columnNames = statement.getColumnNames();
    return (parameters) => {
      statement.reset(true);
      if (parameters.length > 0) statement.bind(parameters);
      const rows: unknown[] = [];
      while (statement.step())
        rows.push(Object.fromEntries(columnNames.map((name, index) => [name, readColumn(statement.pointer, index)])));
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
