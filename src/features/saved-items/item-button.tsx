import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/icon-button';
import { MIN_TOUCH_TARGET } from '../../ui/theme/layout';
import type { LiveItems } from '../../user-data/item-store';
import { useLoadStatus } from './use-load-status';

/** An icon button that is an empty space until `liveItems` has loaded, so that it never shows a wrong state. */
export function ItemButton({
  liveItems,
  ...props
}: ComponentProps<typeof IconButton> & { liveItems: LiveItems<unknown> }) {
  return useLoadStatus(liveItems) === 'loading' ? <View style={styles.placeholder} /> : <IconButton {...props} />;
}

const styles = StyleSheet.create({ placeholder: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET } });
