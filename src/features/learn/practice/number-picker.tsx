import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { Icon } from '../../../ui/icon';
import { NumberGrid, type NumberGridCell } from '../../../ui/number-grid';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme/theme';
import { Touchable } from '../../../ui/touchable';

interface NumberPickerProps {
  /** Names the sheet, and the field for a screen reader. */
  label: string;
  /** The text in the field. Defaults to `label`. */
  shortLabel?: string;
  value: number;
  maxValue: number;
  onChange: (value: number) => void;
}

/** A field that opens a sheet of the numbers from 1 to `maxValue`. */
export function NumberPicker({ label, shortLabel = label, value, maxValue, onChange }: NumberPickerProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const currentCellRef = useRef<View>(null);
  const createCell = (number: number): NumberGridCell => ({
    text: String(number),
    accessibilityLabel: `${label} ${number}`,
    ...(number === value && { backgroundColor: 'primary', textColor: 'onPrimary', ref: currentCellRef }),
    onPress: () => {
      setIsOpen(false);
      onChange(number);
    },
  });

  return (
    <>
      <Touchable aria-label={`${label}, ${value}`} onPress={() => setIsOpen(true)} style={styles.field}>
        <Text variant="control" color="textSecondary" style={styles.label}>
          {shortLabel}
        </Text>
        <Text variant="label">{value}</Text>
        <Icon icon={ChevronDown} size={16} color="textSecondary" />
      </Touchable>
      {isOpen && (
        <Sheet title={label} currentItemRef={currentCellRef} onClose={() => setIsOpen(false)}>
          <NumberGrid cells={Array.from({ length: maxValue }, (_, index) => createCell(index + 1))} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: 13,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: { flexGrow: 1 },
}));
