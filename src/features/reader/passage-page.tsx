import { useMemo, useState } from 'react';
import { type GestureResponderEvent, ScrollView, StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { listProofs } from '../../content/passage-queries';
import type { LibraryDocument } from '../../domain/library/document';
import type { Passage, Proof } from '../../domain/library/passage';
import { createPassageTarget } from '../../domain/saved-items/target';
import { Deferred } from '../../ui/deferred';
import { Heading, Text } from '../../ui/text';
import { READING_COLUMN } from '../../ui/theme/layout';
import { CompareLink } from '../compare';
import { NoteCard, ReadingListProgress } from '../saved-items';
import { PassageTopics, RelatedPassages } from '../topics';
import { LordsDayCard } from './lords-day-card';
import { PassageText } from './passage-text';
import { ProofList } from './proof-list';
import { ProofSheet } from './proof-sheet';
import { usePassageScroll } from './use-passage-scroll';

export function PassagePage({ document, passage }: { document: LibraryDocument; passage: Passage }) {
  const { database } = useContent();
  const proofs = useMemo(() => listProofs(database, passage.id), [database, passage.id]);
  const [selectedProof, setSelectedProof] = useState<Proof>();
  const {
    scrollViewRef,
    scrollViewProps,
    scrollToHighlight,
    scrollAboveProofSheet,
    scrollToProof,
    recordParagraphLayout,
  } = usePassageScroll();

  function selectProofSpan(proof: Proof, event?: GestureResponderEvent) {
    setSelectedProof(proof);
    if (event) scrollAboveProofSheet(event.nativeEvent.pageY);
  }

  function selectAdjacentProof(proof: Proof) {
    setSelectedProof(proof);
    scrollToProof(proof);
  }

  return (
    <>
      <ScrollView ref={scrollViewRef} tabIndex={0} {...scrollViewProps}>
        <View style={[READING_COLUMN, styles.page]}>
          {document.passageCount === 1 && <DocumentIntroduction document={document} />}
          <PassageText
            passage={passage}
            proofs={proofs}
            selectedProof={selectedProof}
            onSelectProof={selectProofSpan}
            onLayoutHighlight={scrollToHighlight}
            onLayoutParagraph={recordParagraphLayout}
          />
          {document.credit && (
            <Text variant="caption" color="textSecondary" style={styles.credit}>
              {document.credit}
            </Text>
          )}
          <Deferred>
            <NoteCard target={createPassageTarget(passage.id)} style={styles.note} />
            <ReadingListProgress passageId={passage.id} />
            {document.hasWeeklyCycle && passage.sectionNumber !== null && (
              <LordsDayCard document={document} sectionNumber={passage.sectionNumber} currentPassageId={passage.id} />
            )}
            {proofs.length > 0 && <ProofList proofs={proofs} onSelectProof={setSelectedProof} />}
            <CompareLink passageId={passage.id} />
            <RelatedPassages passageId={passage.id} />
            <PassageTopics passageId={passage.id} />
          </Deferred>
        </View>
      </ScrollView>
      {selectedProof && (
        <ProofSheet
          passage={passage}
          proofs={proofs}
          proof={selectedProof}
          onSelectProof={selectAdjacentProof}
          onClose={() => setSelectedProof(undefined)}
        />
      )}
    </>
  );
}

/** The Library opens a one-passage document here directly, so its introduction appears here too. */
function DocumentIntroduction({ document }: { document: LibraryDocument }) {
  return (
    <View style={styles.introduction}>
      <Text variant="overline" color="primary">
        {document.kind} · {document.yearLabel}
      </Text>
      <Heading variant="passageTitle">{document.title}</Heading>
      <Text color="textSecondary">{document.introduction}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 8, paddingBottom: 6 },
  page: { paddingTop: 12, paddingBottom: 40 },
  note: { marginTop: 20 },
  credit: { paddingTop: 16 },
});
