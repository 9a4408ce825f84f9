import { router } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { LibraryDocument } from '../../domain/library/document';
import type { Passage } from '../../domain/library/passage';
import { IconButton } from '../../ui/icon-button';
import { getDocumentHref } from '../../ui/navigation/hrefs';
import { HeaderTitle, ScreenHeader } from '../../ui/screen-header';
import { Sheet } from '../../ui/sheet';
import { Touchable } from '../../ui/touchable';
import { ListenButton } from '../audio';
import { AppearanceControls } from '../settings';
import { PassageShareButton } from './passage-share-button';

const MIN_WIDTH_FOR_FULL_NAME = 375;

export function ReaderHeader({ document, passage }: { document: LibraryDocument; passage: Passage }) {
  const { width, fontScale } = useWindowDimensions();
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
            <HeaderTitle title={width / fontScale < MIN_WIDTH_FOR_FULL_NAME ? document.shortName : document.name} />
          </Touchable>
        }
        actions={
          <>
            <ListenButton document={document} passageId={passage.id} />
            <IconButton icon={ALargeSmall} label="Font size and theme" onPress={() => setIsAppearanceSheetOpen(true)} />
            <PassageShareButton document={document} passage={passage} />
          </>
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

const styles = StyleSheet.create({ title: { justifyContent: 'center' } });
