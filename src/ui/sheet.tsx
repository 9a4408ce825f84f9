import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { SnackbarOutlet } from './snackbar';
import { Heading } from './text';
import { ANIMATION_DURATION_MS, MAX_LINE_WIDTH, SCREEN_COLUMN, SCREEN_MARGIN } from './theme/layout';
import { createStylesHook } from './theme/theme';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };
const MAX_WIDTH = MAX_LINE_WIDTH + 2 * SCREEN_MARGIN;
const MAX_HEIGHT_FRACTION = 0.8;

interface SheetProps {
  title: string;
  /** Controls between the title and the close button. */
  actions?: ReactNode;
  /** The heights at which the sheet rests, such as `['55%', '90%']`. By default it fits its content. */
  snapPoints?: string[];
  /** The scroll position resets when this changes. */
  contentKey?: string | number;
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** A scrolling bottom sheet, open while mounted. `Modal` gives it Android's back button and screen reader focus. */
export function Sheet({ title, actions, snapPoints, contentKey, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const closeSheet = () => sheetRef.current?.close();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={closeSheet}
    >
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={closeSheet}>
        <Pressable accessible={false} tabIndex={-1} onPress={closeSheet} style={StyleSheet.absoluteFill} />
        <BottomSheet
          ref={sheetRef}
          // By default the library makes the whole sheet one accessibility element, which hides its content.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          snapPoints={snapPoints}
          enableDynamicSizing={!snapPoints}
          maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
          topInset={insets.top}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
          onClose={onClose}
        >
          <BottomSheetScrollView key={contentKey} stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
            <View style={styles.stickyHeader}>
              <View style={[SCREEN_COLUMN, styles.header]}>
                <Heading variant="overline" color="primary" style={styles.title}>
                  {title}
                </Heading>
                {actions}
                <IconButton icon={X} label="Close" onPress={closeSheet} />
              </View>
            </View>
            <View style={[SCREEN_COLUMN, { paddingBottom: insets.bottom + 24 }]}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
        <View style={[styles.snackbarAnchor, { bottom: insets.bottom }]}>
          <SnackbarOutlet />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.scrim },
  background: { borderTopLeftRadius: 24, borderTopRightRadius: 24, backgroundColor: colors.surface },
  handle: { alignItems: 'center', paddingTop: 8, paddingBottom: 6 },
  handleBar: { width: 38, height: 5, borderRadius: 3, backgroundColor: colors.border },
  stickyHeader: { backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: 8, paddingBottom: 4 },
  title: { flex: 1 },
  snackbarAnchor: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
}));
