import { useMemo, useState } from 'react';

import { useContent } from '../../../content/content-context';
import { listPassageSummaries, listSections } from '../../../content/passage-queries';
import type { PracticeSetup } from '../../../domain/learn/practice-setup';
import type { LibraryDocument } from '../../../domain/library/document';
import { getCurrentLordsDay } from '../../../domain/library/get-current-lords-day';
import { useNow } from '../../../services/use-now';
import { useSettings, useUiState } from '../../../user-data/user-data-context';

const DEFAULT_RANGE_LENGTH = 10;

/** The choices of the setup screen, starting from those last used, and the questions that they select. */
export function usePracticeSetup(catechisms: [LibraryDocument, ...LibraryDocument[]], initialDocumentId?: string) {
  const { database, getDocument } = useContent();
  const lastSetup = useUiState('practiceSetup');
  const { enabledDecks } = useSettings();
  const [setup, setSetup] = useState(() => {
    const findCatechism = (documentId?: string) => catechisms.find(({ id }) => id === documentId);
    const catechism =
      findCatechism(initialDocumentId) ??
      findCatechism(lastSetup?.documentId) ??
      catechisms.find(({ id }) => enabledDecks.includes(id)) ??
      catechisms[0];
    return createInitialSetup(catechism, lastSetup);
  });
  const document = getDocument(setup.documentId);
  const passages = useMemo(() => listPassageSummaries(database, document.id), [database, document.id]);
  const sections = useMemo(() => listSections(database, document.id), [database, document.id]);
  const currentSectionNumber = getCurrentLordsDay(useNow(), sections.length);
  const sectionNumber = setup.scope === 'thisWeek' ? currentSectionNumber : setup.sectionNumber;
  const selectedPassages =
    setup.scope === 'range'
      ? passages.filter(({ sequence }) => setup.firstSequence <= sequence && sequence <= setup.lastSequence)
      : passages.filter((passage) => passage.sectionNumber === sectionNumber);
  const updateSetup = (changes: Partial<PracticeSetup>) => setSetup((current) => ({ ...current, ...changes }));

  return {
    setup,
    document,
    sections,
    section: setup.scope === 'range' ? undefined : sections[sectionNumber - 1],
    selectedPassages,
    updateSetup,
    selectDocument(documentId: string) {
      if (documentId !== document.id) updateSetup(getInitialSelection(getDocument(documentId), lastSetup));
    },
  };
}

/** Keeps the options of `lastSetup`, and its questions too if they are from `catechism`. */
function createInitialSetup(catechism: LibraryDocument, lastSetup: PracticeSetup | null): PracticeSetup {
  return {
    mode: 'clauses',
    isShuffled: false,
    isLargeType: false,
    ...lastSetup,
    ...getInitialSelection(catechism, lastSetup),
  };
}

function getInitialSelection(catechism: LibraryDocument, lastSetup: PracticeSetup | null) {
  if (lastSetup?.documentId !== catechism.id) return createDefaultSelection(catechism);
  const { documentId, scope, sectionNumber, firstSequence, lastSequence } = lastSetup;
  return { documentId, scope, sectionNumber, firstSequence, lastSequence };
}

function createDefaultSelection({ id, hasWeeklyCycle, passageCount }: LibraryDocument) {
  return {
    documentId: id,
    scope: hasWeeklyCycle ? 'thisWeek' : 'range',
    sectionNumber: 1,
    firstSequence: 1,
    lastSequence: Math.min(DEFAULT_RANGE_LENGTH, passageCount),
  } satisfies Partial<PracticeSetup>;
}
