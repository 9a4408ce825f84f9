import type { ReactNode } from 'react';

import { AnswerLinks } from '../session/answer-links';
import { AnswerText } from '../session/answer-text';
import { CardPage } from '../session/card-page';
import { QuestionHeading } from '../session/question-heading';
import { FooterButton, SessionFooter } from '../session/session-footer';
import { SessionScreen } from '../session/session-screen';
import type { ExerciseProps } from './exercise-props';

interface RecitationScreenProps {
  exercise: ExerciseProps;
  /** Replaces the cue and its buttons with the answer and the self-assessment. */
  isAnswerShown: boolean;
  isFollowingEnd?: boolean;
  cue: ReactNode;
  cueButtons: ReactNode;
}

/** The frame of the exercises in which the user recites aloud and judges the result. */
export function RecitationScreen({ exercise, isAnswerShown, isFollowingEnd, cue, cueButtons }: RecitationScreenProps) {
  const { passage, header, modeControl, onFinish } = exercise;
  const footer = isAnswerShown ? (
    <SessionFooter key="assessment">
      <FooterButton variant="tonal" label="Not yet" onPress={() => onFinish(false)} />
      <FooterButton label="Got it" onPress={() => onFinish(true)} />
    </SessionFooter>
  ) : (
    <SessionFooter key="cue">{cueButtons}</SessionFooter>
  );
  return (
    <SessionScreen header={header} footer={footer}>
      <CardPage isFollowingEnd={isFollowingEnd}>
        {modeControl}
        <QuestionHeading passage={passage} />
        {isAnswerShown ? <AnswerText text={passage.body} /> : cue}
        {isAnswerShown && <AnswerLinks passageId={passage.id} />}
      </CardPage>
    </SessionScreen>
  );
}
