import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { REJECTION_LABEL } from '../domain/library/passage';
import { Icon } from './icon';
import { Text } from './text';

const MISPRINT_WARNING = 'This reference may be misprinted';

/** Goes with every passage or excerpt whose `isRejection` is set. */
export function RejectionLabel() {
  return <WarningLabel icon={Ban} text={REJECTION_LABEL} />;
}

/** Goes with every reference whose `isSuspectedMisprint` is set. `subject` says which, where several are shown. */
export function MisprintLabel({ subject }: { subject?: string }) {
  return <WarningLabel icon={TriangleAlert} text={subject ? `${subject}: ${MISPRINT_WARNING}` : MISPRINT_WARNING} />;
}

function WarningLabel({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.label}>
      <Icon icon={icon} size={14} color="deletion" />
      <Text variant="captionBold" color="deletion" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
