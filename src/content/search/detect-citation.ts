import type { LibraryDocument } from '../../domain/library/document';
import type { PassageSummary } from '../../domain/library/passage';
import { type Locator, matchesLocator, parseCitation } from '../../domain/search/parse-citation';
import { formatCount } from '../../domain/text/format-count';
import type { Content } from '../content';
import { listPassageSummaries, listSections } from '../passage-queries';
import { listCitationNames } from './index-queries';

export interface CitationDetection {
  /** The documents that the text names without a number. */
  documents: LibraryDocument[];
  /** For each document that the text may cite, the cited passages: one, or a whole chapter or Lord's Day. */
  passageGroups: [PassageSummary, ...PassageSummary[]][];
  /** When no cited passage exists, a line for each document that says why. */
  problems: string[];
}

/** A number without a name, such as "11.1", cites the document `filterDocumentId`. */
export function detectCitation(content: Content, text: string, filterDocumentId: string | null): CitationDetection {
  const citation = parseCitation(text, listCitationNames(content.database));
  if (!citation) return { documents: [], passageGroups: [], problems: [] };
  const { documentIds, locator } = citation;
  const namedDocuments = documentIds.map(content.getDocument);
  if (locator.type === 'document') return { documents: namedDocuments, passageGroups: [], problems: [] };

  const isImplied = (document: LibraryDocument) =>
    locator.type === 'lordsDay' ? document.hasWeeklyCycle : document.id === filterDocumentId && /\d/.test(text);
  const documents = namedDocuments.length > 0 ? namedDocuments : content.documents.filter(isImplied);
  const passageGroups = documents.flatMap((document): CitationDetection['passageGroups'] => {
    const [first, ...others] = listPassageSummaries(content.database, document.id).filter((passage) =>
      isCited(passage, document, locator),
    );
    return first ? [[first, ...others]] : [];
  });
  const problems =
    passageGroups.length > 0 ? [] : documents.map((document) => describeSize(content, document, locator));
  return { documents: [], passageGroups, problems };
}

function isCited(passage: PassageSummary, document: LibraryDocument, locator: Locator): boolean {
  if (locator.type === 'lordsDay') return document.hasWeeklyCycle && passage.sectionNumber === locator.number;
  if (locator.type === 'named') return passage.number.toLowerCase() === locator.name;
  return locator.type === 'numbered' && matchesLocator(passage.number, locator.parts);
}

function describeSize({ database }: Content, document: LibraryDocument, locator: Locator): string {
  if (locator.type === 'named') return `${document.name} has no ${locator.name}`;
  if (locator.type === 'lordsDay' && document.hasWeeklyCycle) {
    return `${document.name} has ${formatCount(listSections(database, document.id).length, 'Lord’s Day')}`;
  }
  if (locator.type === 'numbered' && locator.parts.length > 1) {
    const isRejection = locator.parts.some((part) => part.isRejection);
    const lastPassage = listPassageSummaries(database, document.id)
      .filter((passage) => passage.isRejection === isRejection)
      .filter(({ number }) => number.includes('.') && matchesLocator(number, locator.parts.slice(0, 1)))
      .at(-1);
    if (lastPassage) return `${document.name} ${lastPassage.number.split('.')[0]} ends at ${lastPassage.number}`;
  }
  return `${document.name} has ${document.sizeLabel ?? 'no numbered parts'}`;
}
