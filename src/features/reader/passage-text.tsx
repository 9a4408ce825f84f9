import Ban from 'lucide-react-native/icons/ban';
import { type GestureResponderEvent, View } from 'react-native';

import { type Passage, type PassageField, type Proof, REJECTION_LABEL } from '../../domain/library/passage';
import { formatProofMarker, segmentProofText } from '../../domain/library/segment-proof-text';
import { containsRange, getParagraphRanges, type TextRange } from '../../domain/text/text-range';
import { EditorialHeading } from '../../ui/editorial-heading';
import { Notice } from '../../ui/notice';
import { Heading, Span, Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme/theme';
import { FONTS } from '../../ui/theme/typography';

interface PassageTextProps {
  passage: Passage;
  proofs: Proof[];
  selectedProof: Proof | undefined;
  /** `event` is missing when an accessibility service activates the words. */
  onSelectProof: (proof: Proof, event?: GestureResponderEvent) => void;
}

/** The label, title and body of a passage, with proof markers and tappable proof spans. */
export function PassageText({ passage, proofs, selectedProof, onSelectProof }: PassageTextProps) {
  const styles = useStyles();

  function renderRange(field: PassageField, text: string, range: TextRange) {
    const fieldProofs = proofs.filter((proof) => proof.field === field);
    return segmentProofText(range, fieldProofs, []).map(({ proof, markerNumbers, ...segment }) => {
      const isSelected = selectedProof?.field === field && containsRange(selectedProof.proofSpan, segment);
      const onPress = proof && ((event?: GestureResponderEvent) => onSelectProof(proof, event));
      return [
        <Span key={segment.start} onPress={onPress} style={isSelected && styles.highlight}>
          {text.slice(segment.start, segment.end)}
        </Span>,
        markerNumbers.length > 0 && (
          <Span key={`marker-${segment.end}`} onPress={onPress} style={styles.marker}>
            {markerNumbers.map(formatProofMarker).join(' ')}
          </Span>
        ),
      ];
    });
  }

  return (
    <View style={styles.passage}>
      <View style={styles.headings}>
        {passage.longLabel !== '' && (
          <Text variant="overline" color="primary">
            {passage.longLabel}
          </Text>
        )}
        {(passage.title ?? passage.sectionTitle) && (
          <Heading variant="passageTitle">
            {passage.title
              ? renderRange('title', passage.title, { start: 0, end: passage.title.length })
              : passage.sectionTitle}
          </Heading>
        )}
        {passage.editorialHeading && (
          <EditorialHeading color="textSecondary">{passage.editorialHeading}</EditorialHeading>
        )}
      </View>
      {passage.isRejection && (
        <Notice
          icon={Ban}
          title={REJECTION_LABEL}
          message="The synod quotes a teaching that it condemns, then answers it."
        />
      )}
      {getParagraphRanges(passage.body).map((paragraph) => (
        <Text key={paragraph.start} variant="passage">
          {renderRange('body', passage.body, paragraph)}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  passage: { gap: 14 },
  headings: { gap: 8 },
  highlight: { backgroundColor: colors.highlight },
  marker: { fontFamily: FONTS.serifBold, color: colors.primary },
}));
