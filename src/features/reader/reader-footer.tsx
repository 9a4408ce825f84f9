import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PassageSummary } from '../../domain/library/passage';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { Touchable } from '../../ui/touchable';

interface ReaderFooterProps {
  previousPassage: PassageSummary | undefined;
  nextPassage: PassageSummary | undefined;
  onSelectPassage: (passageId: string) => void;
  /** Icon buttons between the two paging buttons. */
  children?: ReactNode;
}

export function ReaderFooter({ previousPassage, nextPassage, onSelectPassage, children }: ReaderFooterProps) {
  return (
    <View style={[SCREEN_COLUMN, styles.footer]}>
      <PagingButton direction="Previous" passage={previousPassage} onSelectPassage={onSelectPassage} />
      <View style={styles.actions}>{children}</View>
      <PagingButton direction="Next" passage={nextPassage} onSelectPassage={onSelectPassage} />
    </View>
  );
}

interface PagingButtonProps extends Pick<ReaderFooterProps, 'onSelectPassage'> {
  direction: 'Previous' | 'Next';
  passage: PassageSummary | undefined;
}

function PagingButton({ direction, passage, onSelectPassage }: PagingButtonProps) {
  if (!passage) return <View style={styles.pagingButton} />;
  return (
    <Touchable
      aria-label={`${direction}, ${passage.label}`}
      onPress={() => onSelectPassage(passage.id)}
      style={[styles.pagingButton, direction === 'Next' && styles.nextButton]}
    >
      <Icon icon={direction === 'Next' ? ChevronRight : ChevronLeft} size={20} color="textSecondary" />
      <Text color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.number}>
        {passage.number}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', paddingHorizontal: 14, paddingVertical: 5 },
  actions: { flexGrow: 0.6, flexDirection: 'row', justifyContent: 'space-around' },
  pagingButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  nextButton: { flexDirection: 'row-reverse' },
  number: { flexShrink: 1 },
});
