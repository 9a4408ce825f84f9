import { createContext, type Dispatch, type ReactNode, use, useCallback, useEffect, useReducer } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from './text';
import { MAX_LINE_WIDTH } from './theme/layout';
import { createStylesHook } from './theme/theme';
import { Touchable } from './touchable';

const SNACKBAR_DURATION_MS = 5_000;

export interface Snackbar {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A snackbar replaces the one in its own slot and the one in `message`, so nothing else cuts an Undo short. */
type SnackbarSlot = 'message' | 'undoRemoval' | 'undoDiscard';

type SnackbarUpdate = Snackbar | ((currentSnackbar: Snackbar | undefined) => Snackbar);

interface SnackbarEntry {
  slot: SnackbarSlot;
  snackbar: Snackbar;
}

type SnackbarEvent =
  { type: 'show'; slot: SnackbarSlot; update: SnackbarUpdate } | { type: 'hide'; slot: SnackbarSlot };

const EntriesContext = createContext<SnackbarEntry[]>([]);
const DispatchContext = createContext<Dispatch<SnackbarEvent>>(() => undefined);

/** The newest entry is first, so it appears above an Undo without moving it. */
function reduceEntries(entries: SnackbarEntry[], event: SnackbarEvent): SnackbarEntry[] {
  const otherEntries = entries.filter((entry) => entry.slot !== event.slot);
  if (event.type === 'hide') return otherEntries;

  const { slot, update } = event;
  const currentSnackbar = entries.find((entry) => entry.slot === slot)?.snackbar;
  const snackbar = typeof update === 'function' ? update(currentSnackbar) : update;
  return [{ slot, snackbar }, ...otherEntries.filter((entry) => entry.slot !== 'message')];
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [entries, dispatch] = useReducer(reduceEntries, []);
  return (
    <DispatchContext value={dispatch}>
      <EntriesContext value={entries}>{children}</EntriesContext>
      {entries.map((entry) => (
        <SnackbarLifecycle key={entry.slot} entry={entry} />
      ))}
    </DispatchContext>
  );
}

/** Announces a snackbar and hides it after its duration, whichever outlets show it in that time. */
function SnackbarLifecycle({ entry }: { entry: SnackbarEntry }) {
  const dispatch = use(DispatchContext);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(entry.snackbar.message);
    const timeoutId = setTimeout(() => dispatch({ type: 'hide', slot: entry.slot }), SNACKBAR_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, entry]);
  return null;
}

/** Returns a function that shows a snackbar in `slot`, or derives it from the one that is there. */
export function useShowSnackbar(slot: SnackbarSlot = 'message'): (update: SnackbarUpdate) => void {
  const dispatch = use(DispatchContext);
  return useCallback((update) => dispatch({ type: 'show', slot, update }), [dispatch, slot]);
}

/** Shows the current snackbars at the bottom of its parent. */
export function SnackbarOutlet({ isHidden = false }: { isHidden?: boolean }) {
  const styles = useStyles();
  const entries = use(EntriesContext);
  const dispatch = use(DispatchContext);
  if (isHidden || entries.length === 0) return null;

  function runAction({ slot, snackbar }: SnackbarEntry) {
    dispatch({ type: 'hide', slot });
    snackbar.action?.onPress();
  }

  return (
    <View style={styles.outlet}>
      {entries.map((entry) => (
        <View key={entry.slot} role="alert" style={styles.snackbar}>
          <Text color="background" style={styles.message}>
            {entry.snackbar.message}
          </Text>
          {entry.snackbar.action && (
            <Touchable onPress={() => runAction(entry)} style={styles.action}>
              <Text variant="label" color="primaryInverse">
                {entry.snackbar.action.label}
              </Text>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  outlet: {
    position: 'absolute',
    left: 14,
    right: 14,
    bottom: 12,
    gap: 8,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: MAX_LINE_WIDTH,
    flexDirection: 'row',
    borderRadius: 14,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingHorizontal: 18, paddingVertical: 15 },
  action: { justifyContent: 'center', paddingHorizontal: 18 },
}));
