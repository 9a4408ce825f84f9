import { View } from 'react-native';

import { getVerseText, TRANSLATION_NAMES, type Verse } from '../../domain/scripture/verse';
import { Span, Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme/theme';
import { FONTS, type TextVariant } from '../../ui/theme/typography';
import { useSettings } from '../../user-data/user-data-context';

interface VerseTextProps {
  verse: Verse;
  variant: TextVariant;
  isNumbered?: boolean;
  numberOfLines?: number;
}

/** A verse in the selected translation, or labelled in the other one when the selected one omits it. */
export function VerseText({ verse, variant, isNumbered = false, numberOfLines }: VerseTextProps) {
  const styles = useStyles();
  const selectedTranslation = useSettings().translation;
  const { text, translation } = getVerseText(verse, selectedTranslation);
  return (
    <View>
      <Text variant={variant} numberOfLines={numberOfLines}>
        {isNumbered && <Span style={styles.number}>{`${verse.verse}\u00A0\u00A0`}</Span>}
        {text}
      </Text>
      {translation !== selectedTranslation && (
        <Text variant="caption" color="textSecondary">
          {`${TRANSLATION_NAMES[translation]} · not in the ${selectedTranslation}`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  number: { fontFamily: FONTS.sansBold, fontSize: 12, color: colors.primary },
}));
