import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Tags from 'lucide-react-native/icons/tags';
import { View } from 'react-native';

import type { Shortcut } from '../../content/search/search-library';
import { formatReference } from '../../domain/scripture/reference';
import { Icon } from '../../ui/icon';
import { Chevron } from '../../ui/list-row';
import { getBookHref, getDocumentHref, getPassageHref, getTopicHref, getVerseHref } from '../../ui/navigation/hrefs';
import { Text } from '../../ui/text';
import { CARD_RADIUS } from '../../ui/theme/layout';
import { createStylesHook } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { RejectionLabel } from '../../ui/warning-label';

interface ShortcutLink {
  icon: LucideIcon;
  title: string;
  caption: string;
  href: Href;
}

export function ShortcutCard({ shortcut, onOpen }: { shortcut: Shortcut; onOpen: (href: Href) => void }) {
  const styles = useStyles();
  const { icon, title, caption, href } = createLink(shortcut);
  return (
    <Touchable onPress={() => onOpen(href)} style={styles.card}>
      <Icon icon={icon} color="primary" />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        {shortcut.type === 'passage' && shortcut.passage.isRejection && <RejectionLabel />}
      </View>
      <Chevron />
    </Touchable>
  );
}

function createLink(shortcut: Shortcut): ShortcutLink {
  switch (shortcut.type) {
    case 'verse': {
      const { reference } = shortcut;
      return {
        icon: BookOpenText,
        title: formatReference(reference),
        caption: reference.startVerse === null ? 'Open chapter' : 'Open verse',
        href: getVerseHref(reference),
      };
    }
    case 'book': {
      const { name, code } = shortcut.book;
      return { icon: BookOpenText, title: name, caption: 'Open in the Scripture Index', href: getBookHref(code) };
    }
    case 'passage': {
      const { passage, title } = shortcut;
      return { icon: BookOpen, title, caption: 'Open passage', href: getPassageHref(passage.id) };
    }
    case 'document': {
      const { title, id } = shortcut.document;
      return { icon: LibraryBig, title, caption: 'Open document', href: getDocumentHref(id) };
    }
    case 'topic': {
      const { name, id } = shortcut.topic;
      return { icon: Tags, title: name, caption: 'Topic · compare every document', href: getTopicHref(id) };
    }
  }
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 11,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
}));
