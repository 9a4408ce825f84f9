import { View, type ViewProps } from 'react-native';

import { CARD_RADIUS } from './theme/layout';
import { createStylesHook } from './theme/theme';
import { Touchable, type TouchableProps } from './touchable';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps) {
  return <Touchable style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    padding: 16,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
