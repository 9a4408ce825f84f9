import { View } from 'react-native';

import { useContent } from '../../../content/content-context';
import type { Passage } from '../../../domain/library/passage';
import { Heading, Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme/theme';

export function QuestionHeading({ passage }: { passage: Passage }) {
  const document = useContent().getDocument(passage.documentId);
  return (
    <View style={useStyles().heading}>
      <Text variant="overline" color="primary">{`${document.name} · ${passage.label}`}</Text>
      <Heading level={1} variant="passageTitle">
        {passage.title}
      </Heading>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: { gap: 8, paddingBottom: 18, borderBottomWidth: 1, borderBottomColor: colors.border },
}));
