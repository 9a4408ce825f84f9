import { router } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { LibraryDocument } from '../../domain/library/document';
import { formatFullCitation, formatPassageText, type Passage } from '../../domain/library/passage';
import { Deferred } from '../../ui/deferred';
import { IconButton } from '../../ui/icon-button';
import { getDocumentHref } from '../../ui/navigation/hrefs';
import { HeaderTitle, ScreenHeader } from '../../ui/screen-header';
import { Sheet } from '../../ui/sheet';
import { Heading } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { ListenButton } from '../audio';
import { AppearanceControls } from '../settings';
import { ShareButton } from './share-button';

const MIN_WIDTH_FOR_ONE_LINE = 375;

export function ReaderHeader({ document, passage }: { document: LibraryDocument; passage: Passage }) {
  const [isAppearanceSheetOpen, setIsAppearanceSheetOpen] = useState(false);
  return (
    <>
      <ScreenHeader
        title={
          <Touchable
            aria-label={`${document.name}, contents`}
            onPress={() => router.push(getDocumentHref(document.id))}
            style={styles.title}
          >
            <DocumentName name={document.name} />
          </Touchable>
        }
        actions={
          <Deferred>
            <ListenButton document={document} passageId={passage.id} />
            <IconButton icon={ALargeSmall} label="Font size and theme" onPress={() => setIsAppearanceSheetOpen(true)} />
            <ShareButton
              label="Copy or share"
              passages={[passage]}
              citation={formatFullCitation(document, passage)}
              text={formatPassageText(document, passage)}
            />
          </Deferred>
        }
      />
      {isAppearanceSheetOpen && (
        <Sheet title="Appearance" onClose={() => setIsAppearanceSheetOpen(false)}>
          <AppearanceControls />
        </Sheet>
      )}
    </>
  );
}

/** In a narrow window, the name is smaller and may take two lines. */
function DocumentName({ name }: { name: string }) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale >= MIN_WIDTH_FOR_ONE_LINE) return <HeaderTitle title={name} />;
  return (
    <Heading level={1} variant="label" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.compactName}>
      {name}
    </Heading>
  );
}

const styles = StyleSheet.create({
  title: { justifyContent: 'center' },
  compactName: { fontSize: 15, lineHeight: 18 },
});
