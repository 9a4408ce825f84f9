import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Fragment, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Deferred } from './deferred';

interface IndexedListProps<Row> extends Pick<FlashListProps<Row>, 'onLoad' | 'onScroll'> {
  rows: Row[];
  /** How many rows fill the first screenful beneath `header`. */
  initialRowCount: number;
  header?: ReactElement;
  renderRow: (row: Row) => ReactElement;
  /** Null until the second render. */
  ref: Ref<FlashListRef<Row>>;
}

/**
 * A virtualized list of rows of uneven height, any of which `jumpToRow` reaches. FlashList measures its rows in several
 * passes before it paints, so the first render is a plain column.
 */
export function IndexedList<Row extends { type: string }>(props: IndexedListProps<Row>) {
  const { rows, initialRowCount, header, renderRow, ...listProps } = props;
  const initialColumn = (
    <View style={styles.initialColumn}>
      {header}
      {rows.slice(0, initialRowCount).map((row, index) => (
        <Fragment key={index}>{renderRow(row)}</Fragment>
      ))}
    </View>
  );
  return (
    <Deferred fallback={initialColumn}>
      <FlashList
        {...listProps}
        data={rows}
        getItemType={(row) => row.type}
        ListHeaderComponent={header}
        renderItem={({ item }) => renderRow(item)}
        contentContainerStyle={styles.list}
      />
    </Deferred>
  );
}

/**
 * Puts row `index` at `viewPosition`, from 0 (top) to 1 (bottom). An animated scroll would measure the rows that it
 * passes and so miss its target, and `initialScrollIndex` leaves a gap between rows of uneven height.
 */
export function jumpToRow<Row>(list: FlashListRef<Row> | null, index: number, viewPosition = 0): void {
  void list?.scrollToIndex({ index, viewPosition, animated: false });
}

const styles = StyleSheet.create({
  // A press that began in the column would never end, since the list replaces it.
  initialColumn: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
  list: { paddingBottom: 32 },
});
