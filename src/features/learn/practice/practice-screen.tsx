import { useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ComponentType, useMemo, useState } from 'react';

import { useContent } from '../../../content/content-context';
import { listPassages } from '../../../content/passage-queries';
import type { PracticeMode, PracticeOptions } from '../../../domain/learn/practice-setup';
import type { Passage } from '../../../domain/library/passage';
import { IconButton } from '../../../ui/icon-button';
import { NotFoundScreen } from '../../../ui/not-found-screen';
import { useIsLandscapePhone } from '../../../ui/theme/use-is-landscape-phone';
import { LargeTypeProvider } from '../../common';
import { SessionHeader } from '../session/session-header';
import { BlanksExercise } from './blanks-exercise';
import { ClausesExercise, LettersExercise } from './clause-exercises';
import type { ExerciseProps } from './exercise-props';
import { ModeControl } from './mode-control';
import { parsePracticeParams } from './practice-href';
import { PracticeSummary } from './practice-summary';
import { TypingExercise } from './typing-exercise';
import { usePracticeRound } from './use-practice-round';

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
  const round = usePracticeRound(passages, options.isShuffled);
  const { passage, progress, missedPassages } = round;
  const [mode, setMode] = useState(options.mode);
  const [isLargeType, setIsLargeType] = useState(options.isLargeType);
  const [isPaused, setIsPaused] = useState(false);
  const isLandscapePhone = useIsLandscapePhone();

  // Close, the back gesture and Android's back button show the results so far before they discard a round.
  usePreventRemove(passage !== undefined && progress.finishedCount > 0 && !isPaused, () => setIsPaused(true));

  function repeatRound() {
    round.startRound(missedPassages.length > 0 ? missedPassages : passages);
    setIsPaused(false);
  }

  const backButton = (
    <IconButton
      icon={Undo2}
      label="Previous question"
      disabled={progress.finishedCount === 0}
      onPress={round.undoLastResult}
    />
  );
  if (!passage || isPaused) {
    return (
      <PracticeSummary
        header={<SessionHeader actions={!isPaused && backButton} />}
        progress={progress}
        missedPassages={missedPassages}
        onContinue={() => setIsPaused(false)}
        onRepeat={repeatRound}
      />
    );
  }

  const Exercise = EXERCISES[mode];
  const modeControl = <ModeControl value={mode} onChange={setMode} />;
  const actions = (
    <>
      <IconButton
        icon={ALargeSmall}
        label={isLargeType ? 'Use normal type' : 'Use large type'}
        isActive={isLargeType}
        onPress={() => setIsLargeType(!isLargeType)}
      />
      {progress.totalCount > 1 && backButton}
    </>
  );
  return (
    <LargeTypeProvider isLargeType={isLargeType}>
      <Exercise
        key={passage.id}
        passage={passage}
        header={<SessionHeader progress={progress} control={isLandscapePhone && modeControl} actions={actions} />}
        modeControl={!isLandscapePhone && modeControl}
        typedAnswer={round.typedAnswers[passage.id] ?? ''}
        onChangeTypedAnswer={(text) => round.setTypedAnswer(passage.id, text)}
        onMiss={() => round.recordMiss(passage.id)}
        onFinish={(isCorrect) => round.finishQuestion(passage.id, isCorrect)}
      />
    </LargeTypeProvider>
  );
}
