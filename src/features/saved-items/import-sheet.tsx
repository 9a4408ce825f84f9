import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ExportData } from '../../domain/saved-items/export-format';
import { hasChanges } from '../../domain/saved-items/plan-import';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { useShowSnackbar } from '../../ui/snackbar';
import { Heading, Text } from '../../ui/text';
import { MIN_TOUCH_TARGET } from '../../ui/theme/layout';
import { useIsLandscapePhone } from '../../ui/theme/use-is-landscape-phone';
import { useUserData } from '../../user-data/user-data-context';
import { ImportPreview } from './import-preview';
import type { PickedImport } from './pick-import';

/** Shows what a picked file would change and asks for confirmation, or says why it cannot be imported. */
export function ImportSheet({ pickedImport, onClose }: { pickedImport: PickedImport; onClose: () => void }) {
  const canImport = pickedImport.status !== 'invalid' && hasChanges(pickedImport.plan);
  // In landscape the preview is taller than the sheet, and would push the button out of view.
  const isButtonInHeader = useIsLandscapePhone() && canImport;
  const button = canImport ? (
    <ImportButton data={pickedImport.data} onImported={onClose} style={isButtonInHeader && styles.headerButton} />
  ) : (
    <Button variant="tonal" label="Done" onPress={onClose} />
  );
  return (
    <Sheet title="Import data" actions={isButtonInHeader && button} onClose={onClose}>
      <View style={styles.content}>
        {pickedImport.status === 'invalid' ? (
          <>
            <Heading level={3} variant="headline">
              Can’t import this file
            </Heading>
            <Text>{pickedImport.reason}</Text>
            <Text color="textSecondary">Nothing was changed.</Text>
          </>
        ) : (
          <ImportPreview plan={pickedImport.plan} />
        )}
        {!isButtonInHeader && button}
      </View>
    </Sheet>
  );
}

interface ImportButtonProps {
  data: ExportData;
  onImported: () => void;
  style: StyleProp<ViewStyle>;
}

function ImportButton({ data, onImported, style }: ImportButtonProps) {
  const { exports } = useUserData();
  const showSnackbar = useShowSnackbar();
  const [isRunning, setIsRunning] = useState(false);

  async function importData() {
    setIsRunning(true);
    try {
      await exports.importData(data);
      onImported();
      showSnackbar({ message: 'Import complete' });
    } catch {
      setIsRunning(false);
      showSnackbar({
        message: 'The import didn’t finish. Nothing was lost.',
        action: { label: 'Try again', onPress: () => void importData() },
      });
    }
  }

  return (
    <Button
      label={isRunning ? 'Importing…' : 'Import'}
      disabled={isRunning}
      onPress={() => void importData()}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 14 },
  headerButton: { minHeight: MIN_TOUCH_TARGET, marginRight: 8, paddingVertical: 0 },
});
