import Ban from 'lucide-react-native/icons/ban';
import { useDeferredValue } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { type Passage, type PassageField, type Proof, REJECTION_LABEL } from '../../domain/library/passage';
import { formatProofMarker, segmentProofText } from '../../domain/library/segment-proof-text';
import { containsOffset, containsRange, getParagraphRanges, type TextRange } from '../../domain/text/text-range';
import { EditorialHeading } from '../../ui/editorial-heading';
import { estimateCharacterY, type ParagraphLayout } from '../../ui/estimate-character-y';
import { HighlightedText } from '../../ui/highlighted-text';
import { Notice } from '../../ui/notice';
import { Heading, Span, Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme/theme';
import { FONTS } from '../../ui/theme/typography';
import { useHighlights } from './use-highlights';

/** About as many proofs as a phone's first screenful holds. */
const INITIAL_PROOF_COUNT = 22;

interface PassageTextProps {
  passage: Passage;
  proofs: Proof[];
  selectedProof: Proof | undefined;
  /** `event` is missing when an accessibility service activates the words. */
  onSelectProof: (proof: Proof, event?: GestureResponderEvent) => void;
  /** Receives the approximate distance from the top to the highlight that should be in view. */
  onLayoutHighlight: (y: number) => void;
  onLayoutParagraph: (paragraph: ParagraphLayout) => void;
}

/** The label, title and body of a passage, with proof markers and tappable proof spans. */
export function PassageText(props: PassageTextProps) {
  const { passage, proofs, selectedProof, onSelectProof, onLayoutHighlight, onLayoutParagraph } = props;
  const styles = useStyles();
  const highlights = useHighlights(passage, proofs);
  // With many proofs, the first render has only the first screenful of the body, and only its markers can be tapped.
  // A highlight that is scrolled to may lie anywhere in the body.
  const initialBodyLength =
    highlights.scrollTargetOffset === undefined ? proofs[INITIAL_PROOF_COUNT - 1]?.markerOffset : undefined;
  const renderedBody = useDeferredValue(passage.body, passage.body.slice(0, initialBodyLength));
  const isBodyClipped = renderedBody.length < passage.body.length;

  // While the proof sheet is open, only the words of its proof are highlighted.
  function getHighlightedRanges(field: PassageField): TextRange[] {
    if (!selectedProof) return highlights[field];
    return selectedProof.field === field ? [selectedProof.proofSpan] : [];
  }

  function renderRange(field: PassageField, text: string, range: TextRange) {
    const fieldProofs = proofs.filter((proof) => proof.field === field);
    return segmentProofText(range, fieldProofs, highlights[field]).map(({ proof, markerNumbers, ...segment }) => {
      const isHighlighted = getHighlightedRanges(field).some((highlight) => containsRange(highlight, segment));
      const onPress = proof && ((event?: GestureResponderEvent) => onSelectProof(proof, event));
      const segmentText = text.slice(segment.start, segment.end);
      return [
        isBodyClipped && !isHighlighted ? (
          segmentText
        ) : (
          <Span
            key={segment.start}
            testID={isHighlighted ? 'highlight' : undefined}
            onPress={onPress}
            suppressHighlighting
            style={isHighlighted && styles.highlight}
          >
            {segmentText}
          </Span>
        ),
        markerNumbers.length > 0 && (
          <Span key={`marker-${segment.end}`} onPress={onPress} suppressHighlighting style={styles.marker}>
            {markerNumbers.map(formatProofMarker).join(' ')}
          </Span>
        ),
      ];
    });
  }

  function reportLayout(paragraph: ParagraphLayout) {
    onLayoutParagraph(paragraph);
    const { scrollTargetOffset } = highlights;
    if (scrollTargetOffset !== undefined && containsOffset(paragraph.range, scrollTargetOffset)) {
      onLayoutHighlight(estimateCharacterY(paragraph, scrollTargetOffset));
    }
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
            {passage.title ? (
              renderRange('title', passage.title, { start: 0, end: passage.title.length })
            ) : (
              <HighlightedText text={passage.sectionTitle ?? ''} ranges={highlights.title} />
            )}
          </Heading>
        )}
        {passage.editorialHeading && (
          <EditorialHeading color="textSecondary">
            <Span style={styles.headingPrefix}>In brief · </Span>
            <HighlightedText text={passage.editorialHeading} ranges={highlights.editorialHeading} />
          </EditorialHeading>
        )}
      </View>
      {passage.isRejection && (
        <Notice
          isWarning
          icon={Ban}
          title={REJECTION_LABEL}
          message="The synod quotes a teaching that it condemns, then answers it."
        />
      )}
      {getParagraphRanges(renderedBody).map((range) => (
        <Text
          key={range.start}
          variant="passage"
          onLayout={({ nativeEvent }) => reportLayout({ range, layout: nativeEvent.layout })}
        >
          {renderRange('body', passage.body, range)}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  passage: { gap: 14 },
  headings: { gap: 8 },
  headingPrefix: { fontFamily: FONTS.sansBold },
  highlight: { backgroundColor: colors.highlight },
  marker: { fontFamily: FONTS.serifBold, color: colors.primary },
}));
