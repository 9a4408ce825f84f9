import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isWithinNoteLimit } from '../../domain/saved-items/note-body';
import type { NoteDraft } from '../../domain/saved-items/saved-item';
import { formatCount } from '../../domain/text/format-count';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Heading, Text } from '../../ui/text';
import { useReportFailure } from '../../ui/use-report-failure';
import { useUserData } from '../../user-data/user-data-context';
import { EXPORT_FAILURE_MESSAGE } from './export-failure-message';

export interface PendingExport {
  drafts: NoteDraft[];
  shareFile: () => Promise<void>;
}

/** Asks what to do with the drafts, which no export includes. */
export function DraftsSheet({ drafts, shareFile, onClose }: PendingExport & { onClose: () => void }) {
  const { notes } = useUserData();
  const reportFailure = useReportFailure();
  const [isRunning, setIsRunning] = useState(false);
  const oversizedCount = drafts.filter((draft) => !isWithinNoteLimit(draft.body)).length;
  const pronoun = drafts.length === 1 ? 'it' : 'them';

  /** Closes only afterwards: iOS presents the share sheet on this modal, and would dismiss the two together. */
  function startExport(runExport: () => Promise<void>) {
    setIsRunning(true);
    reportFailure(runExport().finally(onClose), EXPORT_FAILURE_MESSAGE);
  }

  async function saveDraftsAndShareFile() {
    await notes.saveDraftsAsNotes();
    await shareFile();
  }

  return (
    <Sheet title="Export" onClose={onClose}>
      <View style={styles.content}>
        <Heading level={3} variant="headline">
          {formatCount(drafts.length, 'unsaved draft is', 'unsaved drafts are')} not included
        </Heading>
        <Text color="textSecondary">A note that you leave without tapping Save is kept as a draft.</Text>
        {oversizedCount > 0 && (
          <Notice
            isWarning
            title={`${formatCount(oversizedCount, 'draft is', 'drafts are')} too long to save`}
            message="Shorten the text in My Stuff, under Notes."
          />
        )}
        {oversizedCount < drafts.length && (
          <Button
            label={`Save ${oversizedCount > 0 ? 'the rest' : pronoun} and export`}
            disabled={isRunning}
            onPress={() => startExport(saveDraftsAndShareFile)}
          />
        )}
        <Button
          variant="tonal"
          label={`Export without ${pronoun}`}
          disabled={isRunning}
          onPress={() => startExport(shareFile)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: 14 } });
