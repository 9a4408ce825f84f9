import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useContent } from '../../content/content-context';
import { useServices } from '../../services/services-context';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/section-heading';
import { useShowSnackbar } from '../../ui/snackbar';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { useReportFailure } from '../../ui/use-report-failure';
import { useUserData } from '../../user-data/user-data-context';
import { createDataFile, createNotesFile } from './create-export-files';
import { DraftsSheet, type PendingExport } from './drafts-sheet';
import { EXPORT_FAILURE_MESSAGE } from './export-failure-message';
import { ImportSheet } from './import-sheet';
import { type PickedImport, pickImport } from './pick-import';

/** The section of Settings that exports and imports the user's data. */
export function DataSettings() {
  const content = useContent();
  const { exports, notes } = useUserData();
  const { clock, fileTransfer } = useServices();
  const showSnackbar = useShowSnackbar();
  const [pickedImport, setPickedImport] = useState<PickedImport>();
  const [pendingExport, setPendingExport] = useState<PendingExport>();

  async function startExport(shareFile: () => Promise<void>) {
    const drafts = [...(await notes.drafts.loadItems()).values()];
    if (drafts.length > 0) setPendingExport({ drafts, shareFile });
    else await shareFile();
  }

  async function shareDataFile() {
    await fileTransfer.shareTextFile(createDataFile(await exports.readExportData(), clock.getNow()));
  }

  async function shareNotesFile() {
    const data = await exports.readExportData();
    if (data.notes.length === 0) showSnackbar({ message: 'You have no saved notes yet' });
    else await fileTransfer.shareTextFile(createNotesFile(data, content, clock.getNow()));
  }

  return (
    <>
      <SectionHeading>Your data</SectionHeading>
      <Card style={styles.card}>
        <TaskRow
          icon={Share}
          label="Export data"
          description="Bookmarks, notes, reading list, cards and settings"
          runTask={() => startExport(shareDataFile)}
          failureMessage={EXPORT_FAILURE_MESSAGE}
        />
        <TaskRow
          icon={FileText}
          label="Export notes"
          description="A readable Markdown file with citations"
          runTask={() => startExport(shareNotesFile)}
          failureMessage={EXPORT_FAILURE_MESSAGE}
        />
        <TaskRow
          icon={Download}
          label="Import data"
          description="Merge an export with what is here"
          runTask={async () => setPickedImport(await pickImport(fileTransfer, exports))}
          failureMessage="Couldn’t read your saved items, try again"
        />
        <Text variant="caption" color="textSecondary" style={styles.explanation}>
          Nothing is backed up to the cloud. Export is the way to keep a copy, or to move to a new phone.
        </Text>
      </Card>
      {pendingExport && <DraftsSheet {...pendingExport} onClose={() => setPendingExport(undefined)} />}
      {pickedImport && <ImportSheet pickedImport={pickedImport} onClose={() => setPickedImport(undefined)} />}
    </>
  );
}

interface TaskRowProps {
  icon: LucideIcon;
  label: string;
  description: string;
  runTask: () => Promise<void>;
  failureMessage: string;
}

/** Ignores presses while its task runs: Android rejects a second share sheet or file picker. */
function TaskRow({ icon, label, description, runTask, failureMessage }: TaskRowProps) {
  const { colors } = useTheme();
  const reportFailure = useReportFailure();
  const [isRunning, setIsRunning] = useState(false);

  function startTask() {
    setIsRunning(true);
    reportFailure(
      runTask().finally(() => setIsRunning(false)),
      failureMessage,
    );
  }

  return (
    <ListRow
      aria-busy={isRunning}
      onPress={isRunning ? undefined : startTask}
      leading={<Icon icon={icon} color="primary" />}
      trailing={isRunning ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
    >
      <Text variant="label">{label}</Text>
      <Text variant="caption" color="textSecondary">
        {description}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 4 }, explanation: { paddingTop: 12 } });
