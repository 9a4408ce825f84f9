import type { LucideIcon } from 'lucide-react-native';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Tags from 'lucide-react-native/icons/tags';
import { StyleSheet, View } from 'react-native';

import type { Topic } from '../../domain/library/topic';
import { formatCount } from '../../domain/text/format-count';
import { Deferred } from '../../ui/deferred';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { FONTS } from '../../ui/theme/typography';
import { Touchable, type TouchableProps } from '../../ui/touchable';

export type TopicSheet = 'verses' | 'relatedTopics';

interface TopicToolbarProps {
  topic: Topic;
  unlinkedDocumentCount: number;
  isInHeader: boolean;
  onOpenSheet: (sheet: TopicSheet) => void;
  onShowUnlinkedDocuments: () => void;
}

/** What concerns the topic as a whole, one tap away from any column. */
export function TopicToolbar({
  topic,
  unlinkedDocumentCount,
  isInHeader,
  onOpenSheet,
  onShowUnlinkedDocuments,
}: TopicToolbarProps) {
  const buttonStyle = isInHeader ? styles.headerButton : styles.footerButton;
  return (
    <View style={isInHeader ? styles.headerToolbar : styles.footerToolbar}>
      <Deferred>
        <ToolbarButton
          icon={BookOpenText}
          label="Key verses"
          onPress={() => onOpenSheet('verses')}
          style={buttonStyle}
        />
        {topic.relatedTopicIds.length > 0 && (
          <ToolbarButton
            icon={Tags}
            label="Related topics"
            onPress={() => onOpenSheet('relatedTopics')}
            style={buttonStyle}
          />
        )}
        {unlinkedDocumentCount > 0 && (
          <ToolbarButton
            icon={CircleDashed}
            label="Not addressed"
            aria-label={`Not addressed in ${formatCount(unlinkedDocumentCount, 'document')}`}
            onPress={onShowUnlinkedDocuments}
            style={buttonStyle}
          />
        )}
      </Deferred>
    </View>
  );
}

interface ToolbarButtonProps extends Pick<TouchableProps, 'aria-label' | 'onPress' | 'style'> {
  icon: LucideIcon;
  label: string;
}

function ToolbarButton({ icon, label, ...props }: ToolbarButtonProps) {
  return (
    <Touchable {...props}>
      <Icon icon={icon} size={20} color="primary" />
      <Text maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  headerToolbar: { flexDirection: 'row' },
  headerButton: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 10 },
  // The height of its buttons, which mount in the second render.
  footerToolbar: { ...SCREEN_COLUMN, minHeight: 52, flexDirection: 'row', paddingHorizontal: 6 },
  footerButton: { flexGrow: 1, flexBasis: 0, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
  label: { fontFamily: FONTS.sansMedium, fontSize: 12, lineHeight: 16, textAlign: 'center' },
});
