import Database from 'better-sqlite3';

import type { Library } from '../assemble/library';
import { writeComparisonTables } from './write-comparison-tables';
import { writeDocumentTables } from './write-document-tables';
import { writeDrillTable } from './write-drill-table';
import { writeScriptureTables } from './write-scripture-tables';
import { writeSearchTables } from './write-search-tables';
import { writeTopicTables } from './write-topic-tables';

/** Returns the bytes of the content database. The same library always gives the same bytes. */
export function writeDatabase(library: Library): Buffer {
  const database = new Database(':memory:');
  database.transaction(() => {
    writeDocumentTables(database, library);
    writeScriptureTables(database, library);
    writeTopicTables(database, library);
    writeSearchTables(database, library);
    writeDrillTable(database, library);
    writeComparisonTables(database, library);
  })();
  database.exec('VACUUM');
  const bytes = database.serialize();
  database.close();
  return bytes;
}
