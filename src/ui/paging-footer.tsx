import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { SCREEN_COLUMN } from './theme/layout';
import { Touchable } from './touchable';

export interface AdjacentPage {
  /** Shown beside the chevron: "34". */
  text: string;
  /** Completes the accessibility label: "Next, Q. 34". */
  label: string;
  onPress: () => void;
}

interface PagingFooterProps {
  previousPage: AdjacentPage | undefined;
  nextPage: AdjacentPage | undefined;
  /** Icon buttons between the two paging buttons. */
  children?: ReactNode;
}

export function PagingFooter({ previousPage, nextPage, children }: PagingFooterProps) {
  return (
    <View style={[SCREEN_COLUMN, styles.footer]}>
      <PagingButton direction="Previous" page={previousPage} />
      {children && <View style={styles.actions}>{children}</View>}
      <PagingButton direction="Next" page={nextPage} />
    </View>
  );
}

function PagingButton({ direction, page }: { direction: 'Previous' | 'Next'; page: AdjacentPage | undefined }) {
  if (!page) return <View style={styles.pagingButton} />;
  return (
    <Touchable
      aria-label={`${direction}, ${page.label}`}
      onPress={page.onPress}
      style={[styles.pagingButton, direction === 'Next' && styles.nextButton]}
    >
      <Icon icon={direction === 'Next' ? ChevronRight : ChevronLeft} size={20} color="textSecondary" />
      <Text color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.text}>
        {page.text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', paddingHorizontal: 8, paddingVertical: 5 },
  actions: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around' },
  pagingButton: { flexGrow: 1, flexShrink: 1, flexBasis: 72, flexDirection: 'row', alignItems: 'center', gap: 2 },
  nextButton: { flexDirection: 'row-reverse' },
  text: { flexShrink: 1 },
});
