import { useLocalSearchParams } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ComponentType, useMemo, useState } from 'react';

import { useContent } from '../../../content/content-context';
import { listPassages } from '../../../content/passage-queries';
import { shuffle } from '../../../domain/collections/shuffle';
import type { PracticeMode, PracticeOptions } from '../../../domain/learn/practice-setup';
import type { Passage } from '../../../domain/library/passage';
import { useServices } from '../../../services/services-context';
import { IconButton } from '../../../ui/icon-button';
import { NotFoundScreen } from '../../../ui/not-found-screen';
import { SessionHeader } from '../session/session-header';
import { BlanksExercise } from './blanks-exercise';
import { ClausesExercise, LettersExercise } from './clause-exercises';
import type { ExerciseProps } from './exercise-props';
import { LargeTypeProvider } from './large-type-provider';
import { ModeControl } from './mode-control';
import { parsePracticeParams } from './practice-href';
import { PracticeSummary } from './practice-summary';
import { TypingExercise } from './typing-exercise';

const EXERCISES: Record<PracticeMode, ComponentType<ExerciseProps>> = {
  clauses: ClausesExercise,
  letters: LettersExercise,
  blanks: BlanksExercise,
  typing: TypingExercise,
};

export function PracticeScreen() {
  const { database, findDocument } = useContent();
  const options = parsePracticeParams(useLocalSearchParams());
  const document = options && findDocument(options.documentId);
  const passages = useMemo(() => (document?.hasDeck ? listPassages(database, document.id) : []), [database, document]);
  if (!options || options.lastSequence > passages.length) return <NotFoundScreen />;
  return (
    <PracticeSession options={options} passages={passages.slice(options.firstSequence - 1, options.lastSequence)} />
  );
}

function PracticeSession({ options, passages }: { options: PracticeOptions; passages: Passage[] }) {
  const { randomSource, haptics } = useServices();
  const orderPassages = (items: Passage[]) => (options.isShuffled ? shuffle(items, randomSource.getFraction) : items);
  const [queue, setQueue] = useState(() => orderPassages(passages));
  /** Whether each finished question of `queue` was recited correctly. */
  const [results, setResults] = useState<boolean[]>([]);
  const [mode, setMode] = useState(options.mode);
  const [isLargeType, setIsLargeType] = useState(options.isLargeType);
  // Held here so that changing the mode or going back keeps what was typed.
  const [typedAnswers, setTypedAnswers] = useState<Record<string, string>>({});

  function startRound(roundPassages: Passage[]) {
    setQueue(orderPassages(roundPassages));
    setResults([]);
    setTypedAnswers({});
  }

  function finishQuestion(isCorrect: boolean) {
    haptics.playLightImpact();
    setResults([...results, isCorrect]);
  }

  const backButton = (
    <IconButton
      icon={Undo2}
      label="Previous question"
      disabled={results.length === 0}
      onPress={() => setResults(results.slice(0, -1))}
    />
  );
  const passage = queue[results.length];
  if (!passage) {
    const missedPassages = queue.filter((_, index) => !results[index]);
    return (
      <PracticeSummary
        header={<SessionHeader actions={backButton} />}
        questionCount={queue.length}
        missedPassages={missedPassages}
        onRepeat={() => startRound(missedPassages.length > 0 ? missedPassages : passages)}
      />
    );
  }

  const Exercise = EXERCISES[mode];
  const actions = (
    <>
      <IconButton
        icon={ALargeSmall}
        label={isLargeType ? 'Use normal type' : 'Use large type'}
        isActive={isLargeType}
        onPress={() => setIsLargeType(!isLargeType)}
      />
      {backButton}
    </>
  );
  return (
    <LargeTypeProvider isEnabled={isLargeType}>
      <Exercise
        key={passage.id}
        passage={passage}
        header={
          <SessionHeader progress={{ finishedCount: results.length, totalCount: queue.length }} actions={actions} />
        }
        modeControl={<ModeControl value={mode} onChange={setMode} />}
        typedAnswer={typedAnswers[passage.id] ?? ''}
        onChangeTypedAnswer={(text) => setTypedAnswers({ ...typedAnswers, [passage.id]: text })}
        onFinish={finishQuestion}
      />
    </LargeTypeProvider>
  );
}
