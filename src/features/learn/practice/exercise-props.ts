import type { ReactNode } from 'react';

import type { Passage } from '../../../domain/library/passage';

/** An exercise is the whole screen for one question in one practice mode. */
export interface ExerciseProps {
  passage: Passage;
  header: ReactNode;
  modeControl: ReactNode;
  typedAnswer: string;
  onChangeTypedAnswer: (text: string) => void;
  /** Reports a wrong attempt, after which the question counts as missed. */
  onMiss: () => void;
  onFinish: (isCorrect: boolean) => void;
}
