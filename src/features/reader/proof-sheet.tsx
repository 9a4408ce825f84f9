import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { View } from 'react-native';

import { useContent } from '../../content/content-context';
import { listVerses } from '../../content/scripture-queries';
import type { Passage, Proof, ProofReference } from '../../domain/library/passage';
import { formatReference } from '../../domain/scripture/reference';
import { DeferredRows } from '../../ui/deferred-rows';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { getVerseHref } from '../../ui/navigation/hrefs';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useIsWideLayout } from '../../ui/theme/layout';
import { createStylesHook } from '../../ui/theme/theme';
import { useIsShortWindow } from '../../ui/theme/use-is-short-window';
import { useDeferredSlice } from '../../ui/use-deferred-slice';
import { MisprintLabel, RejectionLabel } from '../../ui/warning-label';
import { TranslationToggle, VerseText } from '../scripture';

const SNAP_POINTS = { narrow: ['56%', '92%'], wide: ['42%', '92%'], short: ['92%'] };
// A proof can have 26 references or 145 verses. These counts fill the opening sheet.
const INITIAL_REFERENCE_COUNT = 2;
const INITIAL_VERSE_COUNT = 3;

interface ProofSheetProps {
  passage: Passage;
  proofs: Proof[];
  proof: Proof;
  onSelectProof: (proof: Proof) => void;
  onClose: () => void;
}

/** The verses of one proof in full, with buttons that step through the passage's other proofs. */
export function ProofSheet({ passage, proofs, proof, onSelectProof, onClose }: ProofSheetProps) {
  const styles = useStyles();
  const widthClass = useIsWideLayout() ? 'wide' : 'narrow';
  const snapPoints = SNAP_POINTS[useIsShortWindow() ? 'short' : widthClass];
  const previousProof = proofs[proof.number - 2];
  const nextProof = proofs[proof.number];

  function openReference(reference: ProofReference) {
    onClose();
    router.push(getVerseHref(reference));
  }

  const actions = proofs.length > 1 && (
    <>
      <IconButton
        icon={ChevronLeft}
        label="Previous proof"
        disabled={!previousProof}
        onPress={() => previousProof && onSelectProof(previousProof)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next proof"
        disabled={!nextProof}
        onPress={() => nextProof && onSelectProof(nextProof)}
      />
    </>
  );
  return (
    <Sheet
      title={`Proof ${proof.number} of ${proofs.length}`}
      actions={actions}
      snapPoints={snapPoints}
      contentKey={proof.number}
      onClose={onClose}
    >
      {passage.isRejection && <RejectionLabel />}
      <View style={styles.excerptRow}>
        <Text variant="quotation" color="textSecondary" numberOfLines={3} style={styles.excerpt}>
          {proof.proofSpanExcerpt}
        </Text>
        <TranslationToggle />
      </View>
      <DeferredRows initialCount={INITIAL_REFERENCE_COUNT}>
        {proof.references.map((reference, index) => (
          <ReferenceText key={index} reference={reference} onPress={() => openReference(reference)} />
        ))}
      </DeferredRows>
    </Sheet>
  );
}

function ReferenceText({ reference, onPress }: { reference: ProofReference; onPress: () => void }) {
  const styles = useStyles();
  const { database } = useContent();
  const verses = useMemo(() => listVerses(database, reference), [database, reference]);
  return (
    <View style={styles.reference}>
      <ListRow onPress={onPress} style={styles.referenceLink}>
        <Text variant="label">{formatReference(reference)}</Text>
        {reference.isSuspectedMisprint && <MisprintLabel />}
      </ListRow>
      {useDeferredSlice(verses, INITIAL_VERSE_COUNT).map((verse) => (
        <VerseText key={verse.key} verse={verse} variant="compactPassage" isNumbered={verses.length > 1} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  excerptRow: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingBottom: 12 },
  excerpt: { flex: 1 },
  reference: { gap: 2, paddingTop: 4, paddingBottom: 16, borderTopWidth: 1, borderTopColor: colors.border },
  referenceLink: { paddingVertical: 4, borderBottomWidth: 0 },
}));
