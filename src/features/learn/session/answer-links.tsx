import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo } from 'react';

import { useContent } from '../../../content/content-context';
import { listProofs } from '../../../content/passage-queries';
import { formatReference, formatShortReference } from '../../../domain/scripture/reference';
import { Chip, ChipGroup } from '../../../ui/chip';
import { getPassageHref, getVerseHref } from '../../../ui/navigation/hrefs';
import { ListenChip } from '../../audio';

const MAX_REFERENCE_COUNT = 5;

/** Chips beneath a revealed answer. The Reader has the remaining proofs, and those that need a misprint warning. */
export function AnswerLinks({ passageId }: { passageId: string }) {
  const { database } = useContent();
  const references = useMemo(
    () => listProofs(database, passageId).flatMap((proof) => proof.references),
    [database, passageId],
  );
  const shownReferences = references.filter((cited) => !cited.isSuspectedMisprint).slice(0, MAX_REFERENCE_COUNT);
  return (
    <ChipGroup>
      <ListenChip passageId={passageId} />
      {shownReferences.map((reference, index) => (
        <Chip
          key={index}
          label={formatShortReference(reference)}
          aria-label={formatReference(reference)}
          onPress={() => router.push(getVerseHref(reference))}
        />
      ))}
      {shownReferences.length < references.length && (
        <Chip icon={BookOpen} label="All proofs" onPress={() => router.push(getPassageHref(passageId))} />
      )}
    </ChipGroup>
  );
}
