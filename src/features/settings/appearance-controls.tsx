import { StyleSheet, View } from 'react-native';

import { FONT_SCALE_RANGE, THEME_PREFERENCES } from '../../domain/settings/settings';
import { capitalizeText } from '../../domain/text/capitalize-text';
import { SegmentedControl } from '../../ui/segmented-control';
import { SettingRow } from '../../ui/setting-row';
import { Stepper } from '../../ui/stepper';
import { useSettings } from '../../user-data/user-data-context';
import { useUpdateSettings } from '../common';

const THEME_OPTIONS = THEME_PREFERENCES.map((value) => ({ value, label: capitalizeText(value) }));

/** Font size and theme, for Settings and the Reader. */
export function AppearanceControls() {
  const { fontScale, theme } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <View style={styles.controls}>
      <SettingRow label="Font size">
        <Stepper
          label="font size"
          value={fontScale}
          range={FONT_SCALE_RANGE}
          formatValue={(value) => `${Math.round(value * 100)}%`}
          onChange={(value) => updateSettings({ fontScale: value })}
        />
      </SettingRow>
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => updateSettings({ theme: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: 16 } });
