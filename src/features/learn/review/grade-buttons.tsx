import type { CardState } from '../../../domain/learn/card-state';
import { formatInterval } from '../../../domain/learn/format-schedule';
import { type Grade, GRADES, scheduleReview } from '../../../domain/learn/schedule-review';
import { capitalizeText } from '../../../domain/text/capitalize-text';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme/theme';
import { Touchable } from '../../../ui/touchable';

/** Keeps the four buttons on one row of the narrowest phone. */
const MAX_FONT_SIZE_MULTIPLIER = 1.25;

interface GradeButtonsProps {
  cardState: CardState;
  now: Date;
  onGrade: (grade: Grade) => void;
}

export function GradeButtons({ cardState, now, onGrade }: GradeButtonsProps) {
  const styles = useStyles();
  return GRADES.map((grade) => {
    const label = capitalizeText(grade);
    const interval = formatInterval(scheduleReview(cardState, grade, now), now);
    const isDefault = grade === 'good';
    return (
      <Touchable
        key={grade}
        aria-label={`${label}, ${interval}`}
        onPress={() => onGrade(grade)}
        style={[styles.button, isDefault && styles.defaultButton]}
      >
        <Text variant="label" color={isDefault ? 'onPrimary' : 'text'} maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
          {label}
        </Text>
        <Text
          variant="caption"
          color={isDefault ? 'onPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          style={styles.interval}
        >
          {interval}
        </Text>
      </Touchable>
    );
  });
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 8,
    borderRadius: 14,
    backgroundColor: colors.surfaceVariant,
  },
  defaultButton: { backgroundColor: colors.primary },
  interval: { textAlign: 'center' },
}));
