import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { CardMaturity } from '../../domain/learn/deck';
import { Text } from '../../ui/text';
import { useIsWideLayout } from '../../ui/theme/layout';
import { useTheme } from '../../ui/theme/theme';

const COLUMN_COUNT = { narrow: 27, wide: 44 };
const CELL_PITCH = 13;
const CELL_GAP = 3;
/** A 10-unit square with corners of radius 2, drawn from its top left corner. */
const CELL_PATH = 'm2 0h6q2 0 2 2v6q0 2-2 2h-6q-2 0-2-2v-6q0-2 2-2z';

const LEGEND: { maturity: CardMaturity; label: string; opacity: number }[] = [
  { maturity: 'mature', label: 'Known', opacity: 1 },
  { maturity: 'young', label: 'Learning', opacity: 0.55 },
  { maturity: 'new', label: 'Not started', opacity: 1 },
];

/** One cell for each question. It draws one path for each maturity, since a view for each cell is slow to mount. */
export function ProgressGrid({ maturities, color }: { maturities: CardMaturity[]; color: string }) {
  const { colors } = useTheme();
  const columnCount = COLUMN_COUNT[useIsWideLayout() ? 'wide' : 'narrow'];
  const width = columnCount * CELL_PITCH - CELL_GAP;
  const height = Math.ceil(maturities.length / columnCount) * CELL_PITCH - CELL_GAP;
  const layers = LEGEND.map((entry) => ({
    ...entry,
    indexes: maturities.flatMap((maturity, index) => (maturity === entry.maturity ? [index] : [])),
  }));
  const createCellPath = (index: number) =>
    `M${(index % columnCount) * CELL_PITCH} ${Math.floor(index / columnCount) * CELL_PITCH}${CELL_PATH}`;

  return (
    <View
      accessible
      role="img"
      aria-label={layers.map(({ label, indexes }) => `${label}: ${indexes.length}`).join(', ')}
      style={{ aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {layers.map(({ maturity, indexes, opacity }) => (
          <Path
            key={maturity}
            d={indexes.map(createCellPath).join('')}
            fill={maturity === 'new' ? colors.border : color}
            fillOpacity={opacity}
          />
        ))}
      </Svg>
    </View>
  );
}

export function ProgressLegend() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND.map(({ maturity, label, opacity }) => (
        <View key={maturity} style={styles.legendEntry}>
          <View
            style={[
              styles.swatch,
              { opacity, backgroundColor: colors[maturity === 'new' ? 'border' : 'textSecondary'] },
            ]}
          />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, paddingTop: 12 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
