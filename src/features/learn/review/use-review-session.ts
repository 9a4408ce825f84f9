import { useState } from 'react';

import type { CardState } from '../../../domain/learn/card-state';
import { createStudyPlan, type StudyInput } from '../../../domain/learn/create-study-plan';
import { createNewCardState, type Grade, scheduleReview } from '../../../domain/learn/schedule-review';
import { useServices } from '../../../services/services-context';
import { useUserData } from '../../../user-data/user-data-context';

export interface CompletedReview {
  grade: Grade;
  /** What undo restores. */
  previousState: CardState;
}

/**
 * The queue is derived from the stored card states, so every grade is saved before the next card shows, and a card
 * rejoins the queue when it falls due. Only the undo history lives in memory.
 */
export function useReviewSession(input: StudyInput) {
  const { clock } = useServices();
  const repository = useUserData().cardStates;
  const plan = createStudyPlan(input);
  const queue = [...plan.duePassageIds, ...plan.newPassageIds];
  const [reviews, setReviews] = useState<CompletedReview[]>([]);
  // The pinned card stays on screen when another one falls due and joins the queue ahead of it.
  const [pinnedPassageId, setPinnedPassageId] = useState(queue[0]);
  const passageId = queue.find((id) => id === pinnedPassageId) ?? queue[0];

  async function gradeCard(previousState: CardState, grade: Grade): Promise<void> {
    await repository.saveCardState(scheduleReview(previousState, grade, clock.getNow()));
    setReviews((completed) => [...completed, { grade, previousState }]);
    setPinnedPassageId(queue.find((id) => id !== previousState.passageId));
  }

  async function undoLastReview(): Promise<void> {
    const lastReview = reviews.at(-1);
    if (!lastReview) return;
    const { previousState } = lastReview;
    if (previousState.state === 'new') await repository.removeCardState(previousState.passageId);
    else await repository.saveCardState(previousState);
    setReviews((completed) => completed.filter((review) => review !== lastReview));
    setPinnedPassageId(previousState.passageId);
  }

  return {
    plan,
    reviews,
    progress: { finishedCount: reviews.length, totalCount: reviews.length + queue.length },
    cardState: passageId && (input.cardStates.get(passageId) ?? createNewCardState(passageId, input.now)),
    gradeCard,
    undoLastReview,
  };
}
