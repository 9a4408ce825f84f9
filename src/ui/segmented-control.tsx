import { View } from 'react-native';

import { Text } from './text';
import { createStylesHook } from './theme/theme';
import { FONTS } from './theme/typography';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="control"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 13, backgroundColor: colors.surfaceVariant },
  target: { flexGrow: 1, flexShrink: 1, minWidth: 52, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 4, borderRadius: 10 },
  selectedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 2px ${colors.scrim}` },
  label: { fontFamily: FONTS.sansBold, textAlign: 'center' },
}));
