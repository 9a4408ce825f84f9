import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { isBlank, isWithinNoteLimit } from '../../domain/saved-items/note-body';
import type { Target } from '../../domain/saved-items/target';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { KeyboardAvoidingScreen } from '../../ui/keyboard-avoiding-screen';
import { ListRow } from '../../ui/list-row';
import { goBack } from '../../ui/navigation/go-back';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useShowSnackbar } from '../../ui/snackbar';
import { TextField } from '../../ui/text-field';
import { MIN_TOUCH_TARGET, SCREEN_COLUMN } from '../../ui/theme/layout';
import { createStylesHook, useTheme } from '../../ui/theme/theme';
import { useIsLandscapePhone } from '../../ui/theme/use-is-landscape-phone';
import { useBlockTouches } from '../../ui/touch-blocker';
import { useUserData } from '../../user-data/user-data-context';
import { NoteStatusBar } from './note-status-bar';
import { getTargetHref } from './target-hrefs';
import { TargetSummary } from './target-summary';
import { useDraftBody } from './use-draft-body';
import { useNote } from './use-note';
import { useRemoveWithUndo } from './use-remove-with-undo';
import { useTargetDescription } from './use-target-description';

/** Below this window height, at the default text size, the keyboard leaves no room for the target's row. */
const MIN_HEIGHT_FOR_TARGET_ROW = 560;

export function NoteEditor({ target }: { target: Target }) {
  const styles = useStyles();
  const { typography } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const isLandscapePhone = useIsLandscapePhone();
  const { notes } = useUserData();
  const { haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const showUndoSnackbar = useShowSnackbar('undoDiscard');
  const blockTouches = useBlockTouches();
  const removeWithUndo = useRemoveWithUndo();
  const description = useTargetDescription(target);
  const { note, latestVersion } = useNote(target);
  const [initialVersion] = useState(latestVersion);
  const { body, changeBody, flushDraft } = useDraftBody(target, initialVersion?.body ?? '');
  const isClosingRef = useRef(false);
  const hasTargetRow = description.excerpt !== null && height / fontScale >= MIN_HEIGHT_FOR_TARGET_ROW;

  /** Runs `write` and closes the editor if it succeeds. A second press while it runs does nothing. */
  async function closeAfter(write: () => Promise<boolean>) {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    flushDraft();
    if (await write()) {
      blockTouches();
      goBack();
    } else {
      isClosingRef.current = false;
    }
  }

  async function removeNote() {
    return !note && isBlank(body) ? true : removeWithUndo('note', notes.removeNote(target));
  }

  async function saveNote() {
    try {
      await notes.saveNote(target, body);
      haptics.playLightImpact();
      return true;
    } catch {
      showSnackbar({ message: 'Couldn’t save the note. Your text is still here, try again.' });
      return false;
    }
  }

  function discardChanges() {
    changeBody(note?.body ?? '');
    showUndoSnackbar({ message: 'Changes discarded', action: { label: 'Undo', onPress: () => changeBody(body) } });
  }

  /** Closes the editor too: one left in the stack would hold stale text if the note were edited above it. */
  function openTarget() {
    router.dismissTo(getTargetHref(target));
  }

  if (description.excerpt === null && !initialVersion) return <NotFoundScreen />;

  const statusBar = (
    <NoteStatusBar note={note} body={body} isInHeader={isLandscapePhone} onDiscardChanges={discardChanges} />
  );
  const actions = (
    <>
      {isLandscapePhone && statusBar}
      <IconButton
        icon={Trash}
        label="Delete note"
        disabled={!note && isBlank(body)}
        onPress={() => void closeAfter(removeNote)}
      />
      <Button
        label="Save"
        disabled={!isWithinNoteLimit(body)}
        onPress={() => void closeAfter(isBlank(body) ? removeNote : saveNote)}
        style={styles.saveButton}
      />
    </>
  );
  return (
    <KeyboardAvoidingScreen
      header={<ScreenHeader title={hasTargetRow ? 'Note' : description.citation} actions={actions} />}
      footer={!isLandscapePhone && statusBar}
    >
      <View style={[SCREEN_COLUMN, styles.fill]}>
        {hasTargetRow && (
          <ListRow onPress={openTarget}>
            <TargetSummary description={description} lineCount={1} />
          </ListRow>
        )}
        <TextField
          multiline
          aria-label={`Note on ${description.citation}`}
          placeholder="Write your note"
          autoFocus={!initialVersion}
          value={body}
          onChangeText={changeBody}
          style={[typography.note, styles.input]}
        />
      </View>
    </KeyboardAvoidingScreen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  saveButton: { minHeight: MIN_TOUCH_TARGET, marginLeft: 4, marginRight: 14, paddingVertical: 0 },
  input: {
    flex: 1,
    paddingHorizontal: 0,
    paddingTop: 16,
    paddingBottom: 8,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
