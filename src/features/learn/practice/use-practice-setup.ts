import { useMemo, useState } from 'react';

import { useContent } from '../../../content/content-context';
import { listPassageSummaries, listSections } from '../../../content/passage-queries';
import {
  mergeSelection,
  type PracticeSelection,
  type PracticeSelections,
  type PracticeSetup,
} from '../../../domain/learn/practice-setup';
import type { LibraryDocument } from '../../../domain/library/document';
import { getCurrentLordsDay } from '../../../domain/library/get-current-lords-day';
import { useNow } from '../../../services/use-now';
import { useSettings, useUiState, useUserData } from '../../../user-data/user-data-context';

const DEFAULT_RANGE_LENGTH = 10;
const DEFAULT_OPTIONS = { mode: 'clauses', isShuffled: false, isLargeType: false } as const;

/** The choices of the setup screen, starting from those last used, and the questions that they select. */
export function usePracticeSetup(catechisms: [LibraryDocument, ...LibraryDocument[]], initialDocumentId?: string) {
  const { database, getDocument } = useContent();
  const { lastSetup, selections, saveSetup } = useStoredSetup();
  const { enabledDecks } = useSettings();
  const [setup, setSetup] = useState((): PracticeSetup => {
    const findCatechism = (documentId?: string) => catechisms.find(({ id }) => id === documentId);
    const catechism =
      findCatechism(initialDocumentId) ??
      findCatechism(lastSetup?.documentId) ??
      catechisms.find(({ id }) => enabledDecks.includes(id)) ??
      catechisms[0];
    return { ...DEFAULT_OPTIONS, ...lastSetup, ...getInitialSelection(catechism, selections) };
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
    saveSetup: () => saveSetup(setup),
    selectDocument(documentId: string) {
      if (documentId !== document.id) updateSetup(getInitialSelection(getDocument(documentId), selections));
    },
  };
}

/** The setup of the latest practice, and the last selection in each catechism. */
function useStoredSetup() {
  const { uiState } = useUserData();
  const lastSetup = useUiState('practiceSetup');
  const previousSelections = useUiState('previousPracticeSelections');
  const selections = lastSetup ? mergeSelection(previousSelections, lastSetup) : previousSelections;

  // In this order, a failed write loses no stored selection.
  async function saveSetup(setup: PracticeSetup) {
    await uiState.setValue('previousPracticeSelections', selections);
    await uiState.setValue('practiceSetup', setup);
  }

  return { lastSetup, selections, saveSetup };
}

function getInitialSelection(catechism: LibraryDocument, selections: PracticeSelections) {
  return { documentId: catechism.id, ...(selections[catechism.id] ?? createDefaultSelection(catechism)) };
}

function createDefaultSelection({ hasWeeklyCycle, passageCount }: LibraryDocument): PracticeSelection {
  return {
    scope: hasWeeklyCycle ? 'thisWeek' : 'range',
    sectionNumber: 1,
    firstSequence: 1,
    lastSequence: Math.min(DEFAULT_RANGE_LENGTH, passageCount),
  };
}
