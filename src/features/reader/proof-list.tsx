import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Proof } from '../../domain/library/passage';
import { formatReference, formatShortReference } from '../../domain/scripture/reference';
import { Chip, ChipGroup } from '../../ui/chip';
import { ExpandButton } from '../../ui/expand-button';
import { getVerseHref } from '../../ui/navigation/hrefs';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';
import { MIN_TOUCH_TARGET } from '../../ui/theme/layout';
import { Touchable } from '../../ui/touchable';
import { MisprintLabel } from '../../ui/warning-label';

/** With more proofs than this, the markers are too far up the page to match by number. */
const MAX_SHORT_LIST_LENGTH = 10;
const COLLAPSED_LIST_LENGTH = 4;

interface ProofListProps {
  proofs: Proof[];
  onSelectProof: (proof: Proof) => void;
}

/** The proofs as rows of chips. A long list starts collapsed and quotes the words that each proof supports. */
export function ProofList({ proofs, onSelectProof }: ProofListProps) {
  const isLong = proofs.length > MAX_SHORT_LIST_LENGTH;
  const [isCollapsed, setIsCollapsed] = useState(isLong);
  const visibleProofs = isCollapsed ? proofs.slice(0, COLLAPSED_LIST_LENGTH) : proofs;
  return (
    <View>
      <SectionHeading>Scripture proofs</SectionHeading>
      {visibleProofs.map((proof) => (
        <ProofRow key={proof.number} proof={proof} hasExcerpt={isLong} onPress={() => onSelectProof(proof)} />
      ))}
      {isCollapsed && <ExpandButton label={`Show all ${proofs.length} proofs`} onPress={() => setIsCollapsed(false)} />}
    </View>
  );
}

function ProofRow({ proof, hasExcerpt, onPress }: { proof: Proof; hasExcerpt: boolean; onPress: () => void }) {
  return (
    <View style={styles.row}>
      <Touchable aria-label={`Read proof ${proof.number}`} onPress={onPress} style={styles.number}>
        <Text variant="captionBold" color="primary">
          {proof.number}
        </Text>
      </Touchable>
      <View style={styles.references}>
        {hasExcerpt && (
          <Text variant="quotation" color="textSecondary" numberOfLines={2} style={styles.excerpt}>
            {proof.proofSpanExcerpt}
          </Text>
        )}
        <ChipGroup>
          {proof.references.map((reference, index) => (
            <Chip
              key={index}
              label={formatShortReference(reference)}
              aria-label={formatReference(reference)}
              onPress={() => router.push(getVerseHref(reference))}
            />
          ))}
        </ChipGroup>
        {proof.references.map(
          (reference, index) =>
            reference.isSuspectedMisprint && <MisprintLabel key={index} subject={formatShortReference(reference)} />,
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  // The touch target extends into the page margin, so that the digits align with the text above.
  number: { height: MIN_TOUCH_TARGET, justifyContent: 'center', marginLeft: -18, paddingLeft: 18 },
  references: { flex: 1 },
  excerpt: { paddingTop: 10 },
});
