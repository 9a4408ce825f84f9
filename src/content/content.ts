import type { LibraryDocument } from '../domain/library/document';
import type { SqlDatabase } from '../services/sql-database';
import { selectJsonValues } from './json-rows';

/** The content database, and the few rows of it that every screen needs. */
export interface Content {
  database: SqlDatabase;
  isSample: boolean;
  /** In library order. */
  documents: LibraryDocument[];
  findDocument: (documentId: string) => LibraryDocument | undefined;
  /** For an id that came from the database. Throws when the document does not exist. */
  getDocument: (documentId: string) => LibraryDocument;
}

export function loadContent(database: SqlDatabase): Content {
  const [library] = database.getAll<{ isSample: number }>('SELECT isSample FROM library');
  const documents = selectJsonValues<LibraryDocument>(database, 'SELECT json FROM documents ORDER BY rowid');

  const findDocument = (documentId: string) => documents.find((document) => document.id === documentId);
  const getDocument = (documentId: string) => {
    const document = findDocument(documentId);
    if (!document) throw new Error(`Unknown document "${documentId}"`);
    return document;
  };
  return { database, isSample: library?.isSample === 1, documents, findDocument, getDocument };
}
