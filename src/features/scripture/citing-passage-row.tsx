import { router } from 'expo-router';
import { View } from 'react-native';

import { useContent } from '../../content/content-context';
import type { ProofReference } from '../../domain/library/passage';
import {
  formatReferenceId,
  formatShortReference,
  isWholeChapter,
  type ScriptureReference,
} from '../../domain/scripture/reference';
import { DocumentMark } from '../../ui/document-cover';
import { getPassageHref } from '../../ui/navigation/hrefs';
import { Heading, Text } from '../../ui/text';
import { CARD_RADIUS } from '../../ui/theme/layout';
import { createStylesHook } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { MisprintLabel, RejectionLabel } from '../../ui/warning-label';
import type { CitingPassageRowData } from './create-verse-detail-rows';

interface CitingPassageRowProps {
  row: CitingPassageRowData;
  /** The reference on screen. */
  reference: ScriptureReference;
}

/** One citing passage. The rows of a document join into one card. */
export function CitingPassageRow({ row, reference }: CitingPassageRowProps) {
  const styles = useStyles();
  const { passage, proofNumbers, proofSpans, isFirstOfDocument, isLastOfDocument } = row;
  const document = useContent().getDocument(passage.documentId);
  return (
    <View style={[styles.cardSlice, isFirstOfDocument && styles.cardTop, isLastOfDocument && styles.cardBottom]}>
      {isFirstOfDocument && (
        <View style={styles.documentName}>
          <DocumentMark document={document} />
          <Heading level={3} variant="title" style={styles.fill}>
            {document.name}
          </Heading>
        </View>
      )}
      <Touchable
        onPress={() => router.push(getPassageHref(passage.id, { proofNumbers }))}
        style={[styles.passage, !isFirstOfDocument && styles.passageRule]}
      >
        <Text variant="captionBold" color="primary" style={styles.label}>
          {passage.label}
        </Text>
        <View style={[styles.fill, styles.proofSpans]}>
          {passage.isRejection && <RejectionLabel />}
          {proofSpans.map(({ excerpt, references }) => (
            <View key={excerpt}>
              <Text variant="excerpt">{excerpt}</Text>
              <CitedRange citedReferences={references} reference={reference} />
              {references.some((cited) => cited.isSuspectedMisprint) && <MisprintLabel />}
            </View>
          ))}
        </View>
      </Touchable>
    </View>
  );
}

/** Names what the passage cites, unless that is exactly the verses on screen. */
function CitedRange({
  citedReferences,
  reference,
}: {
  citedReferences: ProofReference[];
  reference: ScriptureReference;
}) {
  const isOnScreen = (cited: ProofReference) =>
    !isWholeChapter(cited) && formatReferenceId(cited) === formatReferenceId(reference);
  if (citedReferences.every(isOnScreen)) return null;

  const names = citedReferences.map((cited) => (isWholeChapter(cited) ? 'all of ' : '') + formatShortReference(cited));
  return (
    <Text variant="caption" color="textSecondary">
      Cites {[...new Set(names)].join('; ')}
    </Text>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cardSlice: {
    paddingHorizontal: 16,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardTop: { marginTop: 6, borderTopWidth: 1, borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  cardBottom: {
    marginBottom: 6,
    borderBottomWidth: 1,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  documentName: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 14 },
  passage: { flexDirection: 'row', gap: 8, paddingVertical: 12 },
  passageRule: { borderTopWidth: 1, borderTopColor: colors.border },
  label: { minWidth: 48, lineHeight: 25 },
  fill: { flex: 1 },
  proofSpans: { gap: 8 },
}));
