import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { createStylesHook } from './theme/theme';

interface NoticeProps {
  icon?: LucideIcon;
  title: string;
  message: string;
  /** Red, for a rejection or a failure. */
  isWarning?: boolean;
}

/** A tinted box for something that the reader must know about the content beside it. */
export function Notice({ icon = Info, title, message, isWarning = false }: NoticeProps) {
  const styles = useStyles();
  const color = isWarning ? 'primary' : 'text';
  return (
    <View style={[styles.notice, isWarning && styles.warning]}>
      <Icon icon={icon} size={20} color={color} />
      <View style={styles.texts}>
        <Text variant="captionBold" color={color}>
          {title}
        </Text>
        <Text variant="caption">{message}</Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: { flexDirection: 'row', gap: 12, padding: 14, borderRadius: 14, backgroundColor: colors.surfaceVariant },
  warning: { backgroundColor: colors.primaryContainer },
  texts: { flex: 1, gap: 2 },
}));
