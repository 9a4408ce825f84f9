import { Text } from '../../../ui/text';
import { AnswerText } from './answer-text';
import type { ClauseReveal } from './use-clause-reveal';

/** The part of an answer that has been revealed, or an instruction while there is none. */
export function RevealedAnswer({ reveal: { revealedText, isComplete } }: { reveal: ClauseReveal }) {
  if (revealedText === '') return <Text color="textSecondary">Say the answer from memory.</Text>;
  return <AnswerText text={isComplete ? revealedText : `${revealedText}\u00A0…`} />;
}
