import { StyleSheet, View } from 'react-native';

import type { LibraryDocument } from '../domain/library/document';
import { Text } from './text';
import { COVER_BACKGROUNDS, COVER_DETAIL_COLORS } from './theme/colors';
import { useTheme } from './theme/theme';
import { FONTS } from './theme/typography';

const ASPECT_RATIO = 3 / 4;

/** A decorative book cover with the document's abbreviation. */
export function DocumentCover({ document, width = 42 }: { document: LibraryDocument; width?: number }) {
  const fontSize = width * (document.abbreviation.length > 2 ? 0.25 : 0.29);
  const backgroundColor = COVER_BACKGROUNDS[document.coverColor];
  return (
    <View aria-hidden style={[styles.cover, { width, height: width / ASPECT_RATIO, backgroundColor }]}>
      <View style={styles.spine} />
      <View style={styles.face}>
        <View style={styles.rule} />
        <Text allowFontScaling={false} style={[styles.abbreviation, { fontSize, lineHeight: fontSize * 1.4 }]}>
          {document.abbreviation}
        </Text>
        <View style={styles.rule} />
      </View>
    </View>
  );
}

/** A small book shape in the color of the document's group, for use beside its name. */
export function DocumentMark({ document }: { document: LibraryDocument }) {
  const { documentColors } = useTheme();
  return <View style={[styles.mark, { backgroundColor: documentColors[document.coverColor] }]} />;
}

const styles = StyleSheet.create({
  cover: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 6,
    borderTopLeftRadius: 3,
    borderBottomLeftRadius: 3,
  },
  spine: { width: '9%', backgroundColor: COVER_DETAIL_COLORS.spine },
  face: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  rule: { width: '62%', height: 1, backgroundColor: COVER_DETAIL_COLORS.rule },
  abbreviation: { fontFamily: FONTS.serifBold, color: COVER_DETAIL_COLORS.text },
  mark: { width: 10, height: 14, borderRadius: 1, borderTopRightRadius: 3, borderBottomRightRadius: 3 },
});
