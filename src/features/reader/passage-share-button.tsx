import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LibraryDocument } from '../../domain/library/document';
import { formatFullCitation, formatPassageText, type Passage } from '../../domain/library/passage';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { useShowSnackbar } from '../../ui/snackbar';
import { Text } from '../../ui/text';
import { useReportFailure } from '../../ui/use-report-failure';
import { useShareText } from '../common';

/** Opens a sheet that previews the passage with its citation, and copies or shares it. */
export function PassageShareButton({ document, passage }: { document: LibraryDocument; passage: Passage }) {
  const { textSharing } = useServices();
  const shareText = useShareText();
  const showSnackbar = useShowSnackbar();
  const reportFailure = useReportFailure();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function copyPassage() {
    await textSharing.copyText(formatPassageText(document, passage));
    setIsSheetOpen(false);
    showSnackbar({ message: 'Copied with citation' });
  }

  // The sheet stays mounted until sharing ends: iOS dismisses the share sheet with the modal that presents it.
  async function sharePassage() {
    await shareText(formatPassageText(document, passage));
    setIsSheetOpen(false);
  }

  return (
    <>
      <IconButton icon={Share} label="Copy or share" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="Copy or share" onClose={() => setIsSheetOpen(false)}>
          <View style={styles.preview}>
            {passage.title && <Text variant="title">{passage.title}</Text>}
            <Text variant="excerpt">{passage.excerpt}</Text>
            <Text variant="caption" color="textSecondary">
              — {formatFullCitation(document, passage)}
            </Text>
          </View>
          <View style={styles.buttons}>
            <Button
              variant="tonal"
              icon={Copy}
              label="Copy"
              onPress={() => reportFailure(copyPassage(), 'Couldn’t copy, try again')}
              style={styles.button}
            />
            <Button icon={Share} label="Share" onPress={() => void sharePassage()} style={styles.button} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 6, paddingBottom: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: { flexGrow: 1 },
});
