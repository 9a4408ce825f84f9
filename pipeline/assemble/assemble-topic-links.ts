import { groupBy } from '../../src/domain/collections/group-by';
import type { Topic, TopicLink } from '../../src/domain/library/topic';
import { ContentError } from '../content-error';
import { parseTsv, splitList, type TsvRow } from '../parse/parse-tsv';
import type { SourceFile } from '../read/source-file';
import { assertUnique, assertUniqueValues } from '../validate/assert-unique';
import { getPassage } from './get-passage';
import type { AssembledPassage, Library, PassagesById } from './library';
import { isNamedLocator } from './locator';

const COLUMNS = ['passage', 'heading', 'lead_topics', 'primary_topics', 'other_topics'] as const;
const HEADING_WORD_COUNT = { min: 2, max: 6 };
export const REJECTION_HEADING_PREFIX = 'Rejected:';

type LinkRow = TsvRow<(typeof COLUMNS)[number]>;

interface TopicLinkInput {
  linkFiles: SourceFile[];
  topicsFile: SourceFile;
  topics: Topic[];
  passagesById: PassagesById;
}

/** Reads the `passages/*.tsv` files, which hold one row for every passage. */
export function assembleTopicLinks({
  linkFiles,
  topicsFile,
  topics,
  passagesById,
}: TopicLinkInput): Pick<Library, 'topicLinks' | 'editorialHeadings'> {
  const rows = linkFiles.flatMap((file) => parseTsv(file, [...COLUMNS]));
  assertUnique(rows, 'passage', (row) => row.passage);

  const topicIds = new Set(topics.map((topic) => topic.id));
  const topicLinks = rows.flatMap((row) => {
    const passage = getPassage(passagesById, row.passage, row.location);
    validateHeading(row, passage);
    return createLinks(row, passage, topicIds);
  });
  validateLeads(rows, passagesById);

  const listedPassageIds = new Set(rows.map((row) => row.passage));
  for (const { id, documentId } of passagesById.values()) {
    if (listedPassageIds.has(id)) continue;
    throw new ContentError(`Missing row for passage "${id}"`, { filePath: `passages/${documentId}.tsv` });
  }
  const emptyTopic = topics.find((topic) => !topicLinks.some((link) => link.topicId === topic.id));
  if (emptyTopic) throw new ContentError(`Topic "${emptyTopic.id}" has no passages`, topicsFile);

  const editorialHeadings = new Map(rows.filter((row) => row.heading).map((row) => [row.passage, row.heading]));
  return { topicLinks, editorialHeadings };
}

function createLinks(row: LinkRow, passage: AssembledPassage, knownTopicIds: Set<string>): TopicLink[] {
  const leadTopicIds = splitList(row.lead_topics);
  const primaryTopicIds = [...leadTopicIds, ...splitList(row.primary_topics)];
  const topicIds = [...primaryTopicIds, ...splitList(row.other_topics)];
  assertUniqueValues(topicIds, 'topic', row.location);

  const locator = passage.id.slice(passage.documentId.length + 1);
  if (topicIds.length === 0 && !isNamedLocator(locator)) {
    throw new ContentError(`Passage "${passage.id}" has no topic`, row.location);
  }
  if (passage.isRejection && primaryTopicIds.length > 0) {
    throw new ContentError(`Rejection "${passage.id}" has a primary topic`, row.location);
  }
  return topicIds.map((topicId) => {
    if (!knownTopicIds.has(topicId)) throw new ContentError(`Unknown topic "${topicId}"`, row.location);
    return {
      topicId,
      passageId: passage.id,
      isPrimary: primaryTopicIds.includes(topicId),
      isLead: leadTopicIds.includes(topicId),
    };
  });
}

/** Throws when two passages of one document have the same topic in `lead_topics`. */
function validateLeads(rows: LinkRow[], passagesById: PassagesById): void {
  const leads = rows.flatMap(({ passage, lead_topics, location }) => {
    const { documentId } = getPassage(passagesById, passage, location);
    return splitList(lead_topics).map((topicId) => ({ documentId, topicId, location }));
  });
  for (const documentLeads of groupBy(leads, (lead) => lead.documentId).values()) {
    assertUnique(documentLeads, 'lead topic', (lead) => lead.topicId);
  }
}

function validateHeading({ heading, location }: LinkRow, passage: AssembledPassage): void {
  if (passage.isRejection !== heading.startsWith(REJECTION_HEADING_PREFIX)) {
    const description = `Heading "${heading}" must start with "${REJECTION_HEADING_PREFIX}" exactly when it names a rejection`;
    throw new ContentError(description, location);
  }
  const { min, max } = HEADING_WORD_COUNT;
  const wordCount = splitList(heading).length;
  if (heading !== '' && (wordCount < min || wordCount > max)) {
    throw new ContentError(`Heading "${heading}" must have ${min} to ${max} words`, location);
  }
}
