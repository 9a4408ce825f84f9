import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from './button';
import { Icon } from './icon';
import { Heading, Text } from './text';
import { createStylesHook } from './theme/theme';
import { useIsShortWindow } from './theme/use-is-short-window';

interface MessageViewProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: { label: string; onPress: () => void };
  /** 1 when the message is the whole screen. */
  headingLevel?: 1 | 2;
  children?: ReactNode;
}

/** An empty, finished, error or not-found state, centered in the available space. */
export function MessageView({ action, children, ...messageProps }: MessageViewProps) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <Message {...messageProps} />
      {action && <Button variant="tonal" label={action.label} onPress={action.onPress} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

/** The badge, title and message of a `MessageView`, for a screen with a layout of its own. */
export function Message({ icon, title, message, headingLevel }: Omit<MessageViewProps, 'action' | 'children'>) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.messageGroup}>
      {!isShortWindow && (
        <View style={styles.badge}>
          <Icon icon={icon} size={30} color="primary" />
        </View>
      )}
      <Heading level={headingLevel} variant="headline" style={styles.text}>
        {title}
      </Heading>
      <Text color="textSecondary" style={[styles.text, styles.message]}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 32,
    paddingVertical: 16,
  },
  messageGroup: { maxWidth: '100%', alignItems: 'center', gap: 8 },
  badge: { padding: 23, marginBottom: 12, borderRadius: 38, backgroundColor: colors.primaryContainer },
  text: { maxWidth: 340, textAlign: 'center' },
  message: { fontSize: 16, lineHeight: 24 },
  action: { marginTop: 12, paddingHorizontal: 28 },
}));
