import type { LibraryDocument } from '../../domain/library/document';
import { formatCitation, type PassageLocator } from '../../domain/library/passage';
import {
  isQuestionCitation,
  type Locator,
  type LocatorPart,
  matchesLocator,
  parseCitation,
} from '../../domain/search/parse-citation';
import { formatCount } from '../../domain/text/format-count';
import type { Content } from '../content';
import { listPassageLocators, listSections } from '../passage-queries';
import { listCitationNames } from './index-queries';

type PassageRun = [PassageLocator, ...PassageLocator[]];

/** The passages that a text cites in one document. */
interface PassageGroup {
  /** "Shorter Catechism 1–3, 7" or "Lord’s Day 10 · Q. 27–28" */
  title: string;
  passages: PassageRun;
}

interface CitationDetection {
  /** The documents that the text names without a number. */
  documents: LibraryDocument[];
  /** One for each document that the text may cite. */
  passageGroups: PassageGroup[];
  /** Why a cited passage does not exist. */
  problems: string[];
}

/** The consecutive passages of one range, or the reason that it has none. */
type RangeResult = { run: PassageRun; problem?: undefined } | { run?: undefined; problem: string };

/** A number without a name, such as "11.1", cites the document `filterDocumentId`. */
export function detectCitation(content: Content, text: string, filterDocumentId: string | null): CitationDetection {
  const citation = parseCitation(text, listCitationNames(content.database));
  if (!citation) return { documents: [], passageGroups: [], problems: [] };
  const { documentIds, locator } = citation;
  const namedDocuments = documentIds.map(content.getDocument);
  if (locator.type === 'document') return { documents: namedDocuments, passageGroups: [], problems: [] };

  function isImplied(document: LibraryDocument): boolean {
    if (locator.type === 'lordsDay') return document.hasWeeklyCycle;
    if (filterDocumentId === null) return document.kind === 'catechism' && isQuestionCitation(text);
    return document.id === filterDocumentId && /\d/.test(text);
  }

  const documents = namedDocuments.length > 0 ? namedDocuments : content.documents.filter(isImplied);
  const results = documents.map((document) => {
    const rangeResults = resolveLocator(content, document, locator);
    const runs = rangeResults.flatMap(({ run }) => (run ? [run] : []));
    const group = createPassageGroup(document, runs, locator.type === 'lordsDay');
    return { group, problems: rangeResults.flatMap(({ problem }) => problem ?? []) };
  });
  // An ambiguous name means the documents that have the passage, so the problems of the others are irrelevant.
  const matchedResults = results.filter(({ group }) => group);
  const problems = (matchedResults.length > 0 ? matchedResults : results).flatMap((result) => result.problems);
  return {
    documents: [],
    passageGroups: results.flatMap(({ group }) => group ?? []),
    problems: [...new Set(problems)],
  };
}

function resolveLocator(
  { database }: Content,
  document: LibraryDocument,
  locator: Exclude<Locator, { type: 'document' }>,
): RangeResult[] {
  const passages = listPassageLocators(database, document.id);
  if (locator.type === 'named') {
    const passage = passages.find(({ number }) => number.toLowerCase() === locator.name);
    return [passage ? { run: [passage] } : { problem: `${document.name} has no ${locator.name}` }];
  }

  const isLordsDay = locator.type === 'lordsDay';
  if (isLordsDay && !document.hasWeeklyCycle) return [{ problem: `${document.name} has no Lord’s Days` }];
  const numbers = passages.map((passage) => (isLordsDay ? String(passage.sectionNumber) : passage.number));
  const listMatches = (parts: LocatorPart[]) => numbers.map((number) => matchesLocator(number, parts));

  return locator.ranges.map(({ first, last }) => {
    const firstIndex = listMatches(first).indexOf(true);
    const lastIndex = listMatches(last).lastIndexOf(true);
    if (firstIndex < 0 || lastIndex < 0) {
      const problem = isLordsDay
        ? `${document.name} has ${formatCount(listSections(database, document.id).length, 'Lord’s Day')}`
        : describeSize(document, passages, firstIndex < 0 ? first : last);
      return { problem };
    }
    const [firstPassage, ...otherPassages] = passages.slice(firstIndex, lastIndex + 1);
    return firstPassage
      ? { run: [firstPassage, ...otherPassages] }
      : { problem: 'A range must start with its lower number' };
  });
}

function describeSize(document: LibraryDocument, passages: PassageLocator[], parts: LocatorPart[]): string {
  if (parts.length > 1) {
    const isRejection = parts.some((part) => part.isRejection);
    const lastPassage = passages
      .filter((passage) => passage.isRejection === isRejection)
      .filter(({ number }) => number.includes('.') && matchesLocator(number, parts.slice(0, 1)))
      .at(-1);
    if (lastPassage) return `${document.name} ${lastPassage.number.split('.')[0]} ends at ${lastPassage.number}`;
  }
  return `${document.name} has ${document.sizeLabel ?? 'no numbered parts'}`;
}

function createPassageGroup(
  document: LibraryDocument,
  runs: PassageRun[],
  isLordsDay: boolean,
): PassageGroup | undefined {
  const [firstPassage, ...otherPassages] = new Set(runs.flat());
  if (!firstPassage) return undefined;
  const numbers = formatRuns(runs, (passage) => passage.number);
  const title = isLordsDay
    ? `Lord’s Day ${formatRuns(runs, (passage) => String(passage.sectionNumber))} · Q. ${numbers}`
    : formatCitation(document, { ...firstPassage, number: numbers });
  return { title, passages: [firstPassage, ...otherPassages] };
}

/** Returns "1–3, 7". A passage's own number can be a range, such as "1–28". */
function formatRuns(runs: PassageRun[], getNumber: (passage: PassageLocator) => string): string {
  const labels = runs.map((run) => {
    const numbers = run.flatMap((passage) => getNumber(passage).split('–'));
    return [...new Set([numbers[0], numbers.at(-1)])].join('–');
  });
  return [...new Set(labels)].join(', ');
}
