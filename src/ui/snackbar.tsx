import { createContext, type ReactNode, type SetStateAction, use, useEffect, useState } from 'react';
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

type ShowSnackbar = (snackbar: SetStateAction<Snackbar | null>) => void;

const SnackbarContext = createContext<Snackbar | null>(null);
const SetSnackbarContext = createContext<ShowSnackbar>(() => undefined);

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [snackbar, setSnackbar] = useState<Snackbar | null>(null);

  useEffect(() => {
    if (!snackbar) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timeoutId = setTimeout(() => setSnackbar(null), SNACKBAR_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [snackbar]);

  return (
    <SetSnackbarContext value={setSnackbar}>
      <SnackbarContext value={snackbar}>{children}</SnackbarContext>
    </SetSnackbarContext>
  );
}

/** Returns a function that shows a snackbar in place of the current one, or derives it from the current one. */
export function useShowSnackbar(): ShowSnackbar {
  return use(SetSnackbarContext);
}

/** Shows the current snackbar at the bottom of its parent. */
export function SnackbarOutlet() {
  const styles = useStyles();
  const snackbar = use(SnackbarContext);
  const setSnackbar = use(SetSnackbarContext);
  if (!snackbar) return null;

  const { message, action } = snackbar;
  const runAction = () => {
    setSnackbar(null);
    action?.onPress();
  };
  return (
    <View style={styles.outlet}>
      <View role="alert" style={styles.snackbar}>
        <Text color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text variant="label" color="primaryInverse">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  outlet: { position: 'absolute', left: 14, right: 14, bottom: 12, alignItems: 'center', pointerEvents: 'box-none' },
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
