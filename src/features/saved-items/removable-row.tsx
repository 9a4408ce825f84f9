import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SCREEN_COLUMN, SCREEN_MARGIN } from '../../ui/theme/layout';
import { createStylesHook } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 96;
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
  onPress: () => void;
  /** Resolves with whether the item was removed. */
  onRemove: () => Promise<boolean>;
  children: ReactNode;
}

/** A row that a swipe to the left removes. Give it its item's `key`, so that a recycled row starts at rest. */
export function RemovableRow({ leading, trailing, actions = [], onPress, onRemove, children }: RemovableRowProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function removeRow() {
    if (!(await onRemove())) swipeableRef.current?.close();
  }

  function runAction(label: string) {
    if (label === REMOVE_LABEL) void removeRow();
    else actions.find((action) => action.label === label)?.onActivate();
  }

  const actionLabels = [...actions.map((action) => action.label), REMOVE_LABEL];
  return (
    <Swipeable
      ref={swipeableRef}
      dragOffsetFromLeftEdge={ACTIVATION_DISTANCE}
      dragOffsetFromRightEdge={ACTIVATION_DISTANCE}
      rightThreshold={COMMIT_DISTANCE}
      renderRightActions={() => <RemoveBackground />}
      onSwipeableOpen={() => void removeRow()}
      childrenContainerStyle={styles.foreground}
    >
      <View style={SCREEN_COLUMN}>
        <View style={styles.row}>
          {leading}
          <Touchable
            accessibilityActions={actionLabels.map((label) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
            onPress={onPress}
            style={styles.content}
          >
            {children}
          </Touchable>
          {trailing}
        </View>
      </View>
    </Swipeable>
  );
}

function RemoveBackground() {
  return (
    <View aria-hidden style={useStyles().background}>
      <Icon icon={Trash} size={20} color="onPrimary" />
      <Text variant="label" color="onPrimary">
        {REMOVE_LABEL}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  foreground: { backgroundColor: colors.background },
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { flex: 1, gap: 6, paddingVertical: 14 },
  background: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.primary,
  },
}));
