import { useMemo } from 'react';

import { useContent } from '../../content/content-context';
import { listPassageLocators, listSections } from '../../content/passage-queries';
import type { Section } from '../../domain/library/document';
import type { PassageLocator } from '../../domain/library/passage';

export type ContentsEntry =
  { type: 'section'; section: Section; passages: PassageLocator[] } | { type: 'passage'; passage: PassageLocator };

export interface DocumentContents {
  sections: Section[];
  passages: PassageLocator[];
  /** The passages in order, with each section before its first passage. */
  entries: ContentsEntry[];
}

export function useDocumentContents(documentId: string): DocumentContents {
  const { database } = useContent();
  return useMemo(() => {
    const sections = listSections(database, documentId);
    const passages = listPassageLocators(database, documentId);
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

function createPassageEntry(passage: PassageLocator): ContentsEntry {
  return { type: 'passage', passage };
}
