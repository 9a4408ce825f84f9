import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MessageView } from './message-view';
import { Text } from './text';
import { createStylesHook } from './theme/theme';

interface ErrorScreenProps {
  title: string;
  message: string;
  error: unknown;
  onRetry: () => void;
  /** Further actions, below the retry. */
  children?: ReactNode;
}

/** A full-screen error that depends on neither the router nor the databases, since either may be what failed. */
export function ErrorScreen({ title, message, error, onRetry, children }: ErrorScreenProps) {
  const styles = useStyles();
  return (
    <View role="main" style={styles.screen}>
      <MessageView
        icon={TriangleAlert}
        headingLevel={1}
        title={title}
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      >
        {children}
        <Text variant="caption" color="textSecondary" numberOfLines={4} selectable style={styles.details}>
          {error instanceof Error ? error.message : String(error)}
        </Text>
      </MessageView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  details: { maxWidth: 340, marginTop: 16, textAlign: 'center' },
}));
