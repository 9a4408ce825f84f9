import type { Deck } from '../domain/learn/deck';
import type { Content } from './content';

/** Returns a deck for each catechism, in library order. */
export function listDecks({ database, documents }: Content): Deck[] {
  return documents
    .filter((document) => document.hasDeck)
    .map(({ id }) => ({
      id,
      passageIds: database
        .getAll<{ id: string }>('SELECT id FROM passages WHERE documentId = ? ORDER BY sequence', [id])
        .map((row) => row.id),
    }));
}
