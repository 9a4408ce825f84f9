import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { StatusText } from './status-text';
import { createStylesHook } from './theme/theme';

interface StepperProps {
  /** Completes the buttons' accessibility labels: "Increase font size". */
  label: string;
  value: number;
  range: { min: number; max: number; step: number };
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, range, formatValue = String, onChange }: StepperProps) {
  const styles = useStyles();
  const changeBy = (difference: number) => {
    // Rounding keeps fractional steps from accumulating floating-point error.
    const nextValue = Number((value + difference).toFixed(2));
    onChange(Math.min(range.max, Math.max(range.min, nextValue)));
  };
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={value <= range.min}
        onPress={() => changeBy(-range.step)}
      />
      <StatusText variant="label" style={styles.value}>
        {formatValue(value)}
      </StatusText>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        disabled={value >= range.max}
        onPress={() => changeBy(range.step)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: 13, backgroundColor: colors.surfaceVariant },
  value: { minWidth: 48, textAlign: 'center', fontVariant: ['tabular-nums'] },
}));
