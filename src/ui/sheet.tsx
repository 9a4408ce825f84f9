import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type RefObject, useRef } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { SnackbarOutlet } from './snackbar';
import { Heading } from './text';
import { ANIMATION_DURATION_MS, MAX_LINE_WIDTH, SCREEN_COLUMN, SCREEN_MARGIN } from './theme/layout';
import { createStylesHook } from './theme/theme';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };
const MAX_WIDTH = MAX_LINE_WIDTH + 2 * SCREEN_MARGIN;
const MAX_HEIGHT_FRACTION = 0.8;
/** The space above the current item, as a fraction of the window height. */
const CURRENT_ITEM_INSET_FRACTION = 0.25;
/** Keeps a snackbar below the status bar when the sheet leaves it no room. */
const MIN_SNACKBAR_AREA_HEIGHT = 76;

interface SheetProps {
  title: string;
  /** Controls between the title and the close button. */
  actions?: ReactNode;
  /** The heights at which the sheet rests, such as `['55%', '90%']`. By default it fits its content. */
  snapPoints?: string[];
  /** The scroll position resets when this changes. */
  contentKey?: string | number;
  /** The item that is in view when the sheet opens. Such a sheet can be dragged only by its handle. */
  currentItemRef?: RefObject<View | null>;
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** A scrolling bottom sheet, open while mounted. `Modal` gives it Android's back button and screen reader focus. */
export function Sheet({ title, actions, snapPoints, contentKey, currentItemRef, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const closeSheet = () => sheetRef.current?.close();
  const { scrollViewRef, contentRef, scrollToItem, handleOpen } = useInitialScroll(
    currentItemRef,
    height * CURRENT_ITEM_INSET_FRACTION,
  );
  const sheetTop = useSharedValue(height);
  // The snackbar sits above the sheet, where it covers none of the sheet's buttons.
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(sheetTop.get(), insets.top + MIN_SNACKBAR_AREA_HEIGHT),
  }));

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
          // With content panning, the library resets the scroll offset to 0 until the sheet is fully extended.
          enableContentPanningGesture={!currentItemRef}
          snapPoints={snapPoints}
          enableDynamicSizing={!snapPoints}
          // At a fractional position, a line of the scrolled content shows above the sticky header.
          maxDynamicContentSize={Math.round(height * MAX_HEIGHT_FRACTION)}
          topInset={insets.top}
          animatedPosition={sheetTop}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
          onChange={handleOpen}
          onClose={onClose}
        >
          <BottomSheetScrollView
            key={contentKey}
            ref={scrollViewRef}
            stickyHeaderIndices={[0]}
            keyboardShouldPersistTaps="handled"
            onLayout={scrollToItem}
            onContentSizeChange={scrollToItem}
          >
            <View style={styles.stickyHeader}>
              <View style={[SCREEN_COLUMN, styles.header]}>
                <Heading variant="overline" color="primary" style={styles.title}>
                  {title}
                </Heading>
                <View style={styles.actions}>
                  {actions}
                  <IconButton icon={X} label="Close" onPress={closeSheet} />
                </View>
              </View>
            </View>
            <View ref={contentRef} style={[SCREEN_COLUMN, { paddingBottom: insets.bottom + 24 }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        <View style={styles.snackbarArea}>
          <Animated.View style={[styles.spacer, spacerStyle]} />
          <SnackbarOutlet />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * Keeps `itemRef` at `topInset` in the scroll view while the sheet opens. One call would not do: the native offset is
 * clamped to a viewport that is still being sized, and the item may mount in a deferred render.
 */
function useInitialScroll(itemRef: RefObject<View | null> | undefined, topInset: number) {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const isOpenRef = useRef(false);
  const isFinishedRef = useRef(false);

  function scrollToItem() {
    if (isFinishedRef.current || !itemRef?.current || !contentRef.current) return;
    isFinishedRef.current = isOpenRef.current;
    itemRef.current.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - topInset), animated: false }),
    );
  }

  function handleOpen() {
    isOpenRef.current = true;
    scrollToItem();
  }

  return { scrollViewRef, contentRef, scrollToItem, handleOpen };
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
  header: { flexDirection: 'row', alignItems: 'center', paddingBottom: 4 },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  snackbarArea: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  spacer: { pointerEvents: 'none' },
}));
