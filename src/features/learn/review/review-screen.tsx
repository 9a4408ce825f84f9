import Undo2 from 'lucide-react-native/icons/undo-2';

import type { StudyInput } from '../../../domain/learn/create-study-plan';
import { IconButton } from '../../../ui/icon-button';
import { useReportFailure } from '../../../ui/use-report-failure';
import { LargeTypeProvider } from '../../common';
import { SessionHeader } from '../session/session-header';
import { StudyInputLoader } from '../study-input-loader';
import { ReviewCard } from './review-card';
import { ReviewSummary } from './review-summary';
import { useReviewSession } from './use-review-session';

export function ReviewScreen() {
  return <StudyInputLoader header={<SessionHeader />}>{(input) => <ReviewSession input={input} />}</StudyInputLoader>;
}

function ReviewSession({ input }: { input: StudyInput }) {
  const reportFailure = useReportFailure();
  const { plan, reviews, progress, cardState, gradeCard, undoLastReview } = useReviewSession(input);
  const undoButton = (
    <IconButton
      icon={Undo2}
      label="Undo"
      disabled={reviews.length === 0}
      onPress={() => reportFailure(undoLastReview(), 'Couldn’t undo. Try again.')}
    />
  );

  if (!cardState) {
    const header = <SessionHeader actions={reviews.length > 0 && undoButton} />;
    return <ReviewSummary header={header} reviews={reviews} plan={plan} now={input.now} />;
  }
  return (
    <LargeTypeProvider>
      <ReviewCard
        key={`${cardState.passageId} ${cardState.reps}`}
        header={<SessionHeader progress={progress} actions={undoButton} />}
        cardState={cardState}
        now={input.now}
        onGrade={(grade) => gradeCard(cardState, grade)}
      />
    </LargeTypeProvider>
  );
}
