import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Message } from '../../../ui/message-view';
import { READING_COLUMN } from '../../../ui/theme/layout';

interface SessionSummaryProps extends Pick<ComponentProps<typeof Message>, 'icon' | 'title' | 'message'> {
  /** Details at the full column width, such as the misses. */
  children?: ReactNode;
}

/** The result of a review, a practice or a drill round. */
export function SessionSummary({ children, ...messageProps }: SessionSummaryProps) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[READING_COLUMN, styles.summary]}>
      <Message headingLevel={1} {...messageProps} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, justifyContent: 'center', paddingBottom: 32 } });
