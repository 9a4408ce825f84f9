import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Deferred } from '../../ui/deferred';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SCREEN_COLUMN, SCREEN_MARGIN } from '../../ui/theme/layout';
import { createStylesHook } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { useSwipeToRemove } from './use-swipe-to-remove';

const REMOVE_LABEL = 'Remove';

export interface RowAction {
  label: string;
  onActivate: () => void;
}

interface RemovableRowProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Accessibility actions besides Remove. */
  actions?: RowAction[];
  onPress: (() => void) | undefined;
  /** Resolves with whether the item was removed. */
  onRemove: () => Promise<boolean>;
  children: ReactNode;
}

/** A row that a swipe to the left removes. Its gesture costs as much to mount as its content, so it comes second. */
export function RemovableRow(props: RemovableRowProps) {
  return (
    <Deferred fallback={<RowContent {...props} isInert />}>
      <SwipeableRow {...props} />
    </Deferred>
  );
}

function SwipeableRow(props: RemovableRowProps) {
  const styles = useStyles();
  const { gesture, slideStyle, isSwiping } = useSwipeToRemove(props.onRemove);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="swipeable-row" style={styles.viewport}>
        {isSwiping && <RemoveBackground />}
        <Animated.View style={[styles.foreground, slideStyle]}>
          <RowContent {...props} onPress={isSwiping ? undefined : props.onPress} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

interface RowContentProps extends RemovableRowProps {
  /** Ignores touches. A press that began in a row that is then replaced would never end. */
  isInert?: boolean;
}

function RowContent({ leading, trailing, actions = [], onPress, onRemove, isInert, children }: RowContentProps) {
  const styles = useStyles();
  const allActions = [...actions, { label: REMOVE_LABEL, onActivate: () => void onRemove() }];
  return (
    <View style={[SCREEN_COLUMN, isInert && styles.inert]}>
      <View style={styles.row}>
        {leading}
        <Touchable
          accessibilityActions={allActions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            allActions.find(({ label }) => label === nativeEvent.actionName)?.onActivate()
          }
          onPress={onPress}
          style={styles.content}
        >
          {children}
        </Touchable>
        {trailing}
      </View>
    </View>
  );
}

function RemoveBackground() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, useStyles().background]}>
      <Icon icon={Trash} size={20} color="onPrimary" />
      <Text variant="label" color="onPrimary">
        {REMOVE_LABEL}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  inert: { pointerEvents: 'none' },
  viewport: { overflow: 'hidden' },
  foreground: { backgroundColor: colors.background },
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { flex: 1, gap: 6, paddingVertical: 14 },
  background: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.primary,
  },
}));
