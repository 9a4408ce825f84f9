import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { StyleProp, ViewStyle } from 'react-native';

import { useContent } from '../../../content/content-context';
import type { LibraryDocument } from '../../../domain/library/document';
import type { PassageSummary } from '../../../domain/library/passage';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { IconButton } from '../../../ui/icon-button';
import { getPracticeSetupHref, getRecitationHref } from './practice-href';

/** Practices one question by clause. Renders nothing outside a catechism. */
export function PracticeButton({ passage }: { passage: PassageSummary }) {
  const document = useContent().getDocument(passage.documentId);
  if (!document.hasDeck) return null;
  const href = getRecitationHref(document.id, [passage], { isLargeType: false });
  return <IconButton icon={GraduationCap} label="Practice this question" onPress={() => router.push(href)} />;
}

/** Practices the `questions` of one Lord's Day by clause, in large type for reading together. */
export function LordsDayPracticeButton({ documentId, questions }: { documentId: string; questions: PassageSummary[] }) {
  const href = getRecitationHref(documentId, questions, { isLargeType: true });
  return (
    <Chip
      icon={GraduationCap}
      label="Practice"
      aria-label="Practice this Lord’s Day"
      onPress={() => router.push(href)}
    />
  );
}

interface DocumentPracticeButtonProps {
  document: LibraryDocument;
  style?: StyleProp<ViewStyle>;
}

/** Opens the practice setup with `document` selected. Renders nothing unless it is a catechism. */
export function DocumentPracticeButton({ document, style }: DocumentPracticeButtonProps) {
  if (!document.hasDeck) return null;
  return (
    <Button
      variant="tonal"
      icon={GraduationCap}
      label="Practice"
      onPress={() => router.push(getPracticeSetupHref(document.id))}
      style={style}
    />
  );
}
