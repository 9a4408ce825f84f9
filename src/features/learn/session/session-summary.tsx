import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '../../../ui/icon';
import { Heading, Text } from '../../../ui/text';
import { SCREEN_COLUMN } from '../../../ui/theme/layout';
import { createStylesHook } from '../../../ui/theme/theme';

interface SessionSummaryProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Details at the full column width, such as the misses. */
  children?: ReactNode;
}

/** The result of a review, a practice or a drill round. */
export function SessionSummary({ icon, title, message, children }: SessionSummaryProps) {
  const styles = useStyles();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[SCREEN_COLUMN, styles.summary]}>
      <View style={styles.badge}>
        <Icon icon={icon} size={30} color="primary" />
      </View>
      <Heading level={1} variant="headline" style={styles.text}>
        {title}
      </Heading>
      <Text color="textSecondary" style={[styles.text, styles.message]}>
        {message}
      </Text>
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  summary: { flexGrow: 1, justifyContent: 'center', paddingBottom: 32 },
  badge: {
    alignSelf: 'center',
    padding: 23,
    marginBottom: 20,
    borderRadius: 38,
    backgroundColor: colors.primaryContainer,
  },
  text: { maxWidth: 340, alignSelf: 'center', textAlign: 'center' },
  message: { paddingTop: 8, fontSize: 16, lineHeight: 24 },
}));
