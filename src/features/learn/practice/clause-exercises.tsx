import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { abbreviateWords } from '../../../domain/learn/recitation-cues';
import { AnswerText } from '../session/answer-text';
import { RevealedAnswer } from '../session/revealed-answer';
import { FooterButton } from '../session/session-footer';
import { useClauseReveal } from '../session/use-clause-reveal';
import type { ExerciseProps } from './exercise-props';
import { RecitationScreen } from './recitation-screen';

export function ClausesExercise(exercise: ExerciseProps) {
  const reveal = useClauseReveal(exercise.passage.body);
  return (
    <RecitationScreen
      exercise={exercise}
      isAnswerShown={reveal.isComplete}
      isFollowingEnd={reveal.isStepwise}
      cue={<RevealedAnswer reveal={reveal} />}
      cueButtons={
        <>
          <FooterButton variant="tonal" label="Show answer" onPress={reveal.revealAll} />
          <FooterButton label="Next clause" onPress={reveal.revealClause} />
        </>
      }
    />
  );
}

/** Shows first letters. A hint spells out the next clause. */
export function LettersExercise(exercise: ExerciseProps) {
  const answer = exercise.passage.body;
  const { revealedText, isComplete, revealClause, revealAll } = useClauseReveal(answer);
  return (
    <RecitationScreen
      exercise={exercise}
      isAnswerShown={isComplete}
      cue={<AnswerText text={revealedText + abbreviateWords(answer.slice(revealedText.length))} isSpaced />}
      cueButtons={
        <>
          <FooterButton variant="tonal" icon={Lightbulb} label="Hint" onPress={revealClause} />
          <FooterButton label="Show answer" onPress={revealAll} />
        </>
      }
    />
  );
}
