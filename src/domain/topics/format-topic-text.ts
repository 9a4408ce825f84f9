import { formatPassageText, type PassageSummary, REJECTION_LABEL } from '../library/passage';
import type { Topic } from '../library/topic';
import type { TopicColumn, TopicComparison } from './topic-comparison';

/** Returns a topic as plain text: the primary passages in full, and a citation of every other passage. */
export function formatTopicText(topic: Topic, { columns, unlinkedDocuments }: TopicComparison): string {
  const primaryPassageTexts = columns.flatMap(({ document, passages }) =>
    passages.filter((passage) => passage.isPrimary).map((passage) => formatPassageText(document, passage)),
  );
  const sections = [
    `${topic.name}\n${topic.description}`,
    ...primaryPassageTexts,
    ...formatList('See also', columns.flatMap(formatOtherCitations)),
    ...formatList(
      'Not addressed',
      unlinkedDocuments.map((document) => document.title),
    ),
  ];
  return sections.join('\n\n\n');
}

function formatOtherCitations({ document, passages }: TopicColumn): string[] {
  const formatNumber = ({ number, isRejection }: PassageSummary) =>
    isRejection ? `${number} (${REJECTION_LABEL})` : number;
  const numbers = passages.filter((passage) => !passage.isPrimary).map(formatNumber);
  return numbers.length > 0 ? [`${document.title} ${numbers.join(', ')}`.trimEnd()] : [];
}

function formatList(heading: string, lines: string[]): string[] {
  return lines.length > 0 ? [[`${heading}:`, ...lines].join('\n')] : [];
}
