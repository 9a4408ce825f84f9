import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { type AnswerCheck, checkTypedAnswer, MAX_TYPED_ANSWER_LENGTH } from '../../../domain/learn/check-typed-answer';
import { TextField } from '../../../ui/text-field';
import { READING_COLUMN } from '../../../ui/theme/layout';
import { createStylesHook } from '../../../ui/theme/theme';
import { useQuestionTopPadding } from '../../common';
import { CardPage } from '../session/card-page';
import { QuestionHeading } from '../session/question-heading';
import { FooterButton, SessionFooter } from '../session/session-footer';
import { SessionScreen } from '../session/session-screen';
import type { ExerciseProps } from './exercise-props';
import { TypingResult } from './typing-result';

export function TypingExercise(exercise: ExerciseProps) {
  const { passage, header, modeControl, typedAnswer, onChangeTypedAnswer, onMiss, onFinish } = exercise;
  const [check, setCheck] = useState<AnswerCheck>();

  function submitAnswer() {
    const answerCheck = checkTypedAnswer(passage.body, typedAnswer);
    if (!answerCheck.isPerfect) onMiss();
    setCheck(answerCheck);
  }

  if (!check) return <AnswerForm {...exercise} onSubmit={submitAnswer} />;

  function retryQuestion() {
    setCheck(undefined);
    onChangeTypedAnswer('');
  }

  const footer = (
    <SessionFooter>
      {!check.isPerfect && <FooterButton variant="tonal" label="Try again" onPress={retryQuestion} />}
      <FooterButton label="Next" onPress={() => onFinish(check.isPerfect)} />
    </SessionFooter>
  );
  return (
    <SessionScreen header={header} footer={footer}>
      <CardPage>
        {modeControl}
        <QuestionHeading passage={passage} />
        <TypingResult answer={passage.body} typedAnswer={typedAnswer} check={check} />
      </CardPage>
    </SessionScreen>
  );
}

/**
 * The field takes the space between the question and the button and scrolls by itself, so the caret stays visible.
 * Neither iOS nor edge-to-edge Android resizes the window for the keyboard, so both need the padding.
 */
function AnswerForm({ onSubmit, ...exercise }: ExerciseProps & { onSubmit: () => void }) {
  const { passage, header, modeControl, typedAnswer, onChangeTypedAnswer } = exercise;
  const styles = useStyles();
  const topPadding = useQuestionTopPadding();
  const questionRef = useRef<ScrollView>(null);
  const footer = (
    <SessionFooter>
      <FooterButton label={typedAnswer.trim() === '' ? 'Show answer' : 'Check'} onPress={onSubmit} />
    </SessionFooter>
  );

  return (
    <SessionScreen header={header} footer={footer} avoidsKeyboard>
      <ScrollView
        ref={questionRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onLayout={() => questionRef.current?.scrollToEnd({ animated: false })}
        style={styles.question}
        contentContainerStyle={[READING_COLUMN, styles.questionContent, { paddingTop: topPadding }]}
      >
        {modeControl}
        <QuestionHeading passage={passage} />
      </ScrollView>
      <View style={[READING_COLUMN, styles.field]}>
        <TextField
          aria-label="Your answer"
          placeholder="Type the answer…"
          autoFocus
          multiline
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
          maxLength={MAX_TYPED_ANSWER_LENGTH}
          value={typedAnswer}
          onChangeText={onChangeTypedAnswer}
          style={styles.input}
        />
      </View>
    </SessionScreen>
  );
}

const useStyles = createStylesHook(({ colors, typography }) => ({
  question: { flexGrow: 0, flexShrink: 1 },
  questionContent: { gap: 18 },
  field: { flex: 1, minHeight: 84 },
  input: {
    ...typography.passage,
    flex: 1,
    paddingHorizontal: 0,
    paddingTop: 16,
    color: colors.text,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
