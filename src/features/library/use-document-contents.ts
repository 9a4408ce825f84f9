import { useMemo } from 'react';

import { useContent } from '../../content/content-context';
import { listPassageSummaries, listSections } from '../../content/passage-queries';
import type { Section } from '../../domain/library/document';
import type { PassageSummary } from '../../domain/library/passage';

export type ContentsEntry =
  { type: 'section'; section: Section; passages: PassageSummary[] } | { type: 'passage'; passage: PassageSummary };

export interface DocumentContents {
  sections: Section[];
  passages: PassageSummary[];
  /** The passages in order, with each section before its first passage. */
  entries: ContentsEntry[];
}

export function useDocumentContents(documentId: string): DocumentContents {
  const { database } = useContent();
  return useMemo(() => {
    const sections = listSections(database, documentId);
    const passages = listPassageSummaries(database, documentId);
    const listPassagesOf = (sectionNumber: number | null) =>
      passages.filter((passage) => passage.sectionNumber === sectionNumber);

    const entries = [
      ...listPassagesOf(null).map(createPassageEntry),
      ...sections.flatMap((section): ContentsEntry[] => {
        const sectionPassages = listPassagesOf(section.number);
        return [{ type: 'section', section, passages: sectionPassages }, ...sectionPassages.map(createPassageEntry)];
      }),
    ];
    return { sections, passages, entries };
  }, [database, documentId]);
}

function createPassageEntry(passage: PassageSummary): ContentsEntry {
  return { type: 'passage', passage };
}
