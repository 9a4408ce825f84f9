import { type Concept, getConceptKey } from '../../src/domain/search/search-index';
import { listTerms } from '../../src/domain/search/tokenize-text';
import type { Library } from '../assemble/library';

// The weights of a concept's passages, on the scale of `POSTING_SCALE`. Each later key passage loses `step`.
const KEY_PASSAGE_WEIGHTS = { first: 100, step: 4 };
/** An alias without key passages of its own takes those of its topic, but may be narrower than the topic. */
const INHERITED_PASSAGE_WEIGHTS = { first: 55, step: 1 };
const PRIMARY_LINK_WEIGHTS = { first: 35, step: 0 };
const OTHER_LINK_WEIGHTS = { first: 10, step: 0 };

/** Returns a concept for each topic name, topic alias and name of key passages. */
export function indexConcepts(library: Library, getOrdinal: (passageId: string) => number): Concept[] {
  const { keyPassages } = library.searchLexicon;
  const getKey = (name: string) => getConceptKey(listTerms(name));
  const getPassageWeights = (passageIds: string[], { first, step }: typeof KEY_PASSAGE_WEIGHTS) =>
    passageIds.map((passageId, index): [number, number] => [getOrdinal(passageId), first - index * step]);

  return library.topics.flatMap(({ id: topicId, name, aliases }) => {
    const rows = keyPassages.filter((row) => row.topicId === topicId);
    const topicPassageIds = rows.find(({ names }) => names.length === 0)?.passageIds ?? [];
    const links = library.topicLinks.filter((link) => link.topicId === topicId);
    const primaryIds = links.filter((link) => link.isPrimary).map((link) => link.passageId);
    const otherIds = links.filter((link) => !link.isPrimary).map((link) => link.passageId);
    const primaryLinkWeights = getPassageWeights(primaryIds, PRIMARY_LINK_WEIGHTS);

    // A later entry replaces an earlier one with the same key, here and among a concept's passages.
    const passagesByKey = new Map<string, Concept['passages']>();
    for (const alias of aliases) {
      const isDefinedElsewhere = keyPassages.some(({ names }) => names.map(getKey).includes(getKey(alias)));
      if (isDefinedElsewhere) continue;
      passagesByKey.set(getKey(alias), [
        ...primaryLinkWeights,
        ...getPassageWeights(topicPassageIds, INHERITED_PASSAGE_WEIGHTS),
      ]);
    }
    for (const { names, passageIds } of rows) {
      const isAlias = (key: string) => aliases.map(getKey).includes(key);
      for (const key of names.map(getKey)) {
        passagesByKey.set(key, [
          ...(isAlias(key) ? primaryLinkWeights : []),
          ...getPassageWeights(passageIds, KEY_PASSAGE_WEIGHTS),
        ]);
      }
    }
    passagesByKey.set(getKey(name), [
      ...getPassageWeights(otherIds, OTHER_LINK_WEIGHTS),
      ...primaryLinkWeights,
      ...getPassageWeights(topicPassageIds, KEY_PASSAGE_WEIGHTS),
    ]);
    return [...passagesByKey].map(([key, passages]) => ({ key, topicId, passages: [...new Map(passages)] }));
  });
}
