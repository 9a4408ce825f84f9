import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactNode, useMemo, useRef } from 'react';

import { useContent } from '../../../content/content-context';
import { findPassage } from '../../../content/passage-queries';
import type { CardState } from '../../../domain/learn/card-state';
import type { Grade } from '../../../domain/learn/schedule-review';
import { useServices } from '../../../services/services-context';
import { useShowSnackbar } from '../../../ui/snackbar';
import { AnswerLinks } from '../session/answer-links';
import { CardPage } from '../session/card-page';
import { QuestionHeading } from '../session/question-heading';
import { RevealedAnswer } from '../session/revealed-answer';
import { FooterButton, SessionFooter } from '../session/session-footer';
import { SessionScreen } from '../session/session-screen';
import { useClauseReveal } from '../session/use-clause-reveal';
import { GradeButtons } from './grade-buttons';

interface ReviewCardProps {
  header: ReactNode;
  cardState: CardState;
  now: Date;
  /** Called once, and again only after it has rejected. */
  onGrade: (grade: Grade) => Promise<void>;
}

export function ReviewCard({ header, cardState, now, onGrade }: ReviewCardProps) {
  const { database } = useContent();
  const { haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const passage = useMemo(() => findPassage(database, cardState.passageId), [database, cardState.passageId]);
  if (!passage) throw new Error(`Unknown passage "${cardState.passageId}" in the review queue`);
  const reveal = useClauseReveal(passage.body);
  const isGradedRef = useRef(false);

  function submitGrade(grade: Grade) {
    if (isGradedRef.current) return;
    isGradedRef.current = true;
    haptics.playLightImpact();
    onGrade(grade).catch(() => {
      isGradedRef.current = false;
      showSnackbar({ message: 'Couldn’t save the review. Try again.' });
    });
  }

  const footer = reveal.isComplete ? (
    <SessionFooter key="grades">
      <GradeButtons cardState={cardState} now={now} onGrade={submitGrade} />
    </SessionFooter>
  ) : (
    <SessionFooter key="question">
      <FooterButton variant="tonal" icon={Lightbulb} label="Hint" onPress={reveal.revealClause} />
      <FooterButton label="Show answer" onPress={reveal.revealAll} />
    </SessionFooter>
  );

  return (
    <SessionScreen header={header} footer={footer}>
      <CardPage isFollowingEnd={reveal.isStepwise}>
        <QuestionHeading passage={passage} />
        <RevealedAnswer reveal={reveal} />
        {reveal.isComplete && <AnswerLinks passageId={passage.id} />}
      </CardPage>
    </SessionScreen>
  );
}
