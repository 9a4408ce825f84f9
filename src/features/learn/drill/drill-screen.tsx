import { useState } from 'react';

import { useContent } from '../../../content/content-context';
import { getDrillCitation, listDrillCandidates } from '../../../content/drill-queries';
import { listTopics } from '../../../content/topic-queries';
import { createDrillRound } from '../../../domain/learn/drill';
import { useServices } from '../../../services/services-context';
import { LargeTypeProvider } from '../../common';
import { SessionHeader } from '../session/session-header';
import { DrillQuestion } from './drill-question';
import { DrillSummary } from './drill-summary';

export function DrillScreen() {
  const { database } = useContent();
  const { randomSource } = useServices();
  const createRound = () =>
    createDrillRound({
      candidates: listDrillCandidates(database),
      topics: listTopics(database),
      getCitation: (verseKey) => getDrillCitation(database, verseKey),
      getFraction: randomSource.getFraction,
    });
  const [items, setItems] = useState(createRound);
  /** Whether each finished item was answered correctly. */
  const [results, setResults] = useState<boolean[]>([]);

  function startRound() {
    setItems(createRound());
    setResults([]);
  }

  const item = items[results.length];
  if (!item) {
    const missedItems = items.filter((_, index) => !results[index]);
    return <DrillSummary itemCount={items.length} missedItems={missedItems} onNewRound={startRound} />;
  }
  return (
    <LargeTypeProvider>
      <DrillQuestion
        key={item.verse.key}
        header={<SessionHeader progress={{ finishedCount: results.length, totalCount: items.length }} />}
        item={item}
        isLast={results.length === items.length - 1}
        onFinish={(isCorrect) => setResults([...results, isCorrect])}
      />
    </LargeTypeProvider>
  );
}
