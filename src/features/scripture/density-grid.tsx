import { NumberGrid, type NumberGridCell } from '../../ui/number-grid';

/** From uncited to most cited. */
const DENSITY_COLORS = [
  { backgroundColor: 'background', textColor: 'textSecondary' },
  { backgroundColor: 'primaryContainer', textColor: 'text' },
  { backgroundColor: 'primaryMuted', textColor: 'text' },
  { backgroundColor: 'primary', textColor: 'onPrimary' },
] satisfies Partial<NumberGridCell>[];

/** The least count that gets the darkest shade, so that one citation in a rarely cited book does not look dense. */
const MIN_SCALE_MAXIMUM = 6;

interface DensityCell extends Pick<NumberGridCell, 'accessibilityLabel' | 'onPress'> {
  number: number;
  count: number;
}

/** Numbered cells, each with its count, shaded relative to the highest count. */
export function DensityGrid({ cells }: { cells: DensityCell[] }) {
  const maxCount = Math.max(MIN_SCALE_MAXIMUM, ...cells.map((cell) => cell.count));
  return (
    <NumberGrid
      cells={cells.map(({ number, count, ...cell }) => ({
        ...cell,
        text: String(number),
        caption: count > 0 ? String(count) : '–',
        ...DENSITY_COLORS[Math.ceil((count / maxCount) * (DENSITY_COLORS.length - 1))],
      }))}
    />
  );
}
