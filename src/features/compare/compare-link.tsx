import { router } from 'expo-router';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { findComparePair } from '../../content/comparison-queries';
import { useContent } from '../../content/content-context';
import { findComparedDocuments, getOppositeSide, getPassageSide } from '../../domain/compare/comparison';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { getCompareHref } from '../../ui/navigation/hrefs';
import { Text } from '../../ui/text';
import { CARD_RADIUS } from '../../ui/theme/layout';
import { useTheme } from '../../ui/theme/theme';
import { formatPassageNumbers, STATUS_LABELS } from './compare-labels';

/** The Reader's link to Compare at a paragraph. It renders nothing for a passage of any other document. */
export function CompareLink({ passageId }: { passageId: string }) {
  const { colors } = useTheme();
  const content = useContent();
  const pair = useMemo(() => findComparePair(content.database, passageId), [content.database, passageId]);
  const documents = findComparedDocuments(content.documents);
  if (!pair || !documents) return null;

  const otherSide = getOppositeSide(getPassageSide(pair, passageId));
  const otherPassages = pair.passages[otherSide];
  const counterpart =
    otherPassages.length > 0
      ? `${documents[otherSide].name} ${formatPassageNumbers(otherPassages)}`
      : 'No matching paragraph';
  return (
    <ListRow
      leading={<Icon icon={GitCompareArrows} color="primary" />}
      onPress={() => router.push(getCompareHref(passageId))}
      style={[styles.link, { backgroundColor: colors.primaryContainer }]}
    >
      <Text variant="label">Compare with {documents[otherSide].shortName}</Text>
      <Text variant="caption" color="textSecondary">
        {STATUS_LABELS[pair.status]} · {counterpart}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  link: { marginTop: 24, paddingHorizontal: 16, borderBottomWidth: 0, borderRadius: CARD_RADIUS },
});
