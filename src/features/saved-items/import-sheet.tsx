import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExportData } from '../../domain/saved-items/export-format';
import { hasChanges } from '../../domain/saved-items/plan-import';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { useShowSnackbar } from '../../ui/snackbar';
import { Heading, Text } from '../../ui/text';
import { useUserData } from '../../user-data/user-data-context';
import { ImportPreview } from './import-preview';
import type { PickedImport } from './pick-import';

/** Shows what a picked file would change and asks for confirmation, or says why it cannot be imported. */
export function ImportSheet({ pickedImport, onClose }: { pickedImport: PickedImport; onClose: () => void }) {
  const doneButton = <Button variant="tonal" label="Done" onPress={onClose} />;
  return (
    <Sheet title="Import data" onClose={onClose}>
      {pickedImport.status === 'invalid' ? (
        <View style={styles.content}>
          <Heading level={3} variant="headline">
            Can’t import this file
          </Heading>
          <Text>{pickedImport.reason}</Text>
          <Text color="textSecondary">Nothing was changed.</Text>
          {doneButton}
        </View>
      ) : (
        <View style={styles.content}>
          <ImportPreview plan={pickedImport.plan} />
          {hasChanges(pickedImport.plan) ? <ImportButton data={pickedImport.data} onImported={onClose} /> : doneButton}
        </View>
      )}
    </Sheet>
  );
}

function ImportButton({ data, onImported }: { data: ExportData; onImported: () => void }) {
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

  return <Button label={isRunning ? 'Importing…' : 'Import'} disabled={isRunning} onPress={() => void importData()} />;
}

const styles = StyleSheet.create({ content: { gap: 14 } });
