import { router } from 'expo-router';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { StyleProp, ViewStyle } from 'react-native';

import { useContent } from '../../content/content-context';
import { findComparedDocuments } from '../../domain/compare/comparison';
import { Button } from '../../ui/button';
import { getCompareHref } from '../../ui/navigation/hrefs';

/** The Document screen's button. It renders nothing unless the document is one of the compared pair. */
export function CompareButton({ documentId, style }: { documentId: string; style?: StyleProp<ViewStyle> }) {
  const documents = findComparedDocuments(useContent().documents);
  if (documents?.base.id !== documentId && documents?.revision.id !== documentId) return null;
  return (
    <Button
      variant="tonal"
      icon={GitCompareArrows}
      label="Compare"
      onPress={() => router.push(getCompareHref())}
      style={style}
    />
  );
}
