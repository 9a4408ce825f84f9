import { useState } from 'react';
import { View } from 'react-native';

import { shuffle } from '../../../domain/collections/shuffle';
import { HIDING_STEP_COUNT, selectHiddenWords } from '../../../domain/learn/recitation-cues';
import { replaceRanges, type TextRange } from '../../../domain/text/text-range';
import { splitWords } from '../../../domain/text/words';
import { useServices } from '../../../services/services-context';
import { Span, Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme/theme';
import { AnswerText } from '../session/answer-text';
import { FooterButton } from '../session/session-footer';
import type { ExerciseProps } from './exercise-props';
import { RecitationScreen } from './recitation-screen';

/** Hides a further share of the words at each step. A hidden word keeps its width, so the lines never move. */
export function BlanksExercise(exercise: ExerciseProps) {
  const styles = useStyles();
  const answer = exercise.passage.body;
  const { randomSource } = useServices();
  const [shuffledWords] = useState(() => shuffle(splitWords(answer), randomSource.getFraction));
  const [step, setStep] = useState(0);
  const [revealedStarts, setRevealedStarts] = useState<number[]>([]);
  const [isAnswerShown, setIsAnswerShown] = useState(false);
  const hiddenWords = selectHiddenWords(shuffledWords, step).filter(({ start }) => !revealedStarts.includes(start));
  const isLastStep = step === HIDING_STEP_COUNT;

  function hideMoreWords() {
    setStep(step + 1);
    setRevealedStarts([]);
  }

  const renderBlank = (word: string, { start }: TextRange) => (
    <Span key={start} testID="blank" onPress={() => setRevealedStarts([...revealedStarts, start])} style={styles.blank}>
      {word}
    </Span>
  );
  const cue = (
    <>
      <View accessible role="group" aria-label={replaceRanges(answer, hiddenWords, () => 'blank')}>
        <View aria-hidden>
          <AnswerText text={answer} markedRanges={hiddenWords} renderMark={renderBlank} />
        </View>
      </View>
      <Text variant="caption" color="textSecondary">
        {step === 0
          ? 'Read it aloud, then hide some words.'
          : `${Math.round((step / HIDING_STEP_COUNT) * 100)}% hidden. Tap a blank to see its word.`}
      </Text>
    </>
  );
  return (
    <RecitationScreen
      exercise={exercise}
      isAnswerShown={isAnswerShown}
      cue={cue}
      cueButtons={
        <>
          <FooterButton
            variant={isLastStep ? 'primary' : 'tonal'}
            label="Show answer"
            onPress={() => setIsAnswerShown(true)}
          />
          <FooterButton label={step === 0 ? 'Hide words' : 'Hide more'} disabled={isLastStep} onPress={hideMoreWords} />
        </>
      }
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  blank: { color: colors.border, backgroundColor: colors.border },
}));
