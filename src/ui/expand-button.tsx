import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { Button } from './button';

/** Ends a collapsed list, and reveals the rest of it. */
export function ExpandButton({ label, onPress }: { label: string; onPress: () => void }) {
  return <Button variant="text" icon={ChevronDown} label={label} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
