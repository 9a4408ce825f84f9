import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import { useContent } from '../../../content/content-context';
import type { PassageSummary } from '../../../domain/library/passage';
import { IconButton } from '../../../ui/icon-button';
import { useUiState } from '../../../user-data/user-data-context';
import { getPracticeHref } from './practice-href';

/** Practices one question with the mode and type size last set up. Renders nothing outside a catechism. */
export function PracticeButton({ passage }: { passage: PassageSummary }) {
  const document = useContent().getDocument(passage.documentId);
  const lastSetup = useUiState('practiceSetup');
  if (!document.hasDeck) return null;

  const href = getPracticeHref({
    documentId: document.id,
    firstSequence: passage.sequence,
    lastSequence: passage.sequence,
    mode: lastSetup?.mode ?? 'clauses',
    isShuffled: false,
    isLargeType: lastSetup?.isLargeType ?? false,
  });
  return <IconButton icon={GraduationCap} label="Practice this question" onPress={() => router.push(href)} />;
}
