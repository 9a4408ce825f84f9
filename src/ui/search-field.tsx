import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { Ref } from 'react';
import { type TextInput, type TextInputProps, View } from 'react-native';

import { Icon } from './icon';
import { TextField } from './text-field';
import { createStylesHook } from './theme/theme';
import { FONTS } from './theme/typography';
import { Touchable } from './touchable';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessibility label, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={20} color="textSecondary" />
      <TextField
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <Touchable aria-label="Clear text" onPress={() => props.onChangeText('')} style={styles.clearButton}>
          <Icon icon={CircleX} size={19} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: 14,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 10,
    fontFamily: FONTS.sans,
    fontSize: 17,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: { alignItems: 'center', justifyContent: 'center' },
}));
