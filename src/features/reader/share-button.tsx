import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PassageSummary } from '../../domain/library/passage';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { useShowSnackbar } from '../../ui/snackbar';
import { Text } from '../../ui/text';
import { useReportFailure } from '../../ui/use-report-failure';
import { useShareText } from '../common';

interface ShareButtonProps {
  /** The accessibility label of the button, and the title of the sheet. */
  label: string;
  passages: PassageSummary[];
  citation: string;
  /** What is copied or shared. */
  text: string;
}

/** Opens a sheet that previews `passages` with their citation, and copies or shares them. */
export function ShareButton({ label, passages, citation, text }: ShareButtonProps) {
  const { textSharing } = useServices();
  const shareText = useShareText();
  const showSnackbar = useShowSnackbar();
  const reportFailure = useReportFailure();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function copyPassages() {
    await textSharing.copyText(text);
    setIsSheetOpen(false);
    showSnackbar({ message: 'Copied with citation' });
  }

  // The sheet stays mounted until sharing ends: iOS dismisses the share sheet with the modal that presents it.
  async function sharePassages() {
    await shareText(text);
    setIsSheetOpen(false);
  }

  return (
    <>
      <IconButton icon={Share} label={label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <View style={styles.preview}>
            {passages.map(({ id, title, excerpt }) => (
              <View key={id} style={styles.passage}>
                {title && <Text variant="title">{title}</Text>}
                <Text variant="excerpt" numberOfLines={passages.length > 1 ? 1 : undefined}>
                  {excerpt}
                </Text>
              </View>
            ))}
            <Text variant="caption" color="textSecondary">
              — {citation}
            </Text>
          </View>
          <View style={styles.buttons}>
            <Button
              variant="tonal"
              icon={Copy}
              label="Copy"
              onPress={() => reportFailure(copyPassages(), 'Couldn’t copy, try again')}
              style={styles.button}
            />
            <Button icon={Share} label="Share" onPress={() => void sharePassages()} style={styles.button} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 12, paddingBottom: 20 },
  passage: { gap: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: { flexGrow: 1 },
});
