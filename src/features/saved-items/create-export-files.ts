import { format } from 'date-fns/format';

import type { Content } from '../../content/content';
import { describeTargets } from '../../content/describe-targets';
import { type ExportData, formatExport } from '../../domain/saved-items/export-format';
import { formatNotesMarkdown } from '../../domain/saved-items/format-notes-markdown';
import type { TextFile } from '../../services/file-transfer';

export function createDataFile(data: ExportData, now: Date): TextFile {
  return {
    name: `confessions-export-${format(now, 'yyyy-MM-dd')}.json`,
    mimeType: 'application/json',
    text: formatExport(data, now),
  };
}

export function createNotesFile({ notes, settings }: ExportData, content: Content, now: Date): TextFile {
  const getDescription = describeTargets(content, notes, settings.translation);
  const citedNotes = notes
    .map((note) => ({ note, description: getDescription(note) }))
    .sort((left, right) => left.description.sortKey - right.description.sortKey)
    .map(({ note, description }) => ({ ...note, citation: description.fullCitation, title: description.title }));
  return {
    name: `confessions-notes-${format(now, 'yyyy-MM-dd')}.md`,
    mimeType: 'text/markdown',
    text: formatNotesMarkdown(citedNotes, now),
  };
}
