import type { Deck } from '../domain/learn/deck';
import type { Content } from './content';
import { selectJsonArray } from './json-rows';

/** Returns a deck for each catechism, in library order. */
export function listDecks({ database, documents }: Content): Deck[] {
  return documents
    .filter((document) => document.hasDeck)
    .map(({ id }) => ({
      id,
      passageIds: selectJsonArray(
        database,
        'SELECT json_group_array(id ORDER BY sequence) AS json FROM passages WHERE documentId = ?',
        [id],
      ),
    }));
}
