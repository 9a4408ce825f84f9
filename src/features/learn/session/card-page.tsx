import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { READING_COLUMN } from '../../../ui/theme/layout';
import { useQuestionTopPadding } from '../../common';

interface CardPageProps {
  /** Keeps the end of the content in view as it grows, as it does when a clause is revealed. */
  isFollowingEnd?: boolean;
  children: ReactNode;
}

/** The scrolling body of a question. */
export function CardPage({ isFollowingEnd = false, children }: CardPageProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const topPadding = useQuestionTopPadding();
  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      contentContainerStyle={[READING_COLUMN, styles.page, { paddingTop: topPadding }]}
      onContentSizeChange={() => isFollowingEnd && scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced })}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { gap: 18, paddingBottom: 24 } });
