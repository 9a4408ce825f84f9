import { TRANSLATIONS } from '../../domain/scripture/verse';
import { SegmentedControl } from '../../ui/segmented-control';
import { useSettings } from '../../user-data/user-data-context';
import { useUpdateSettings } from '../common';

const OPTIONS = TRANSLATIONS.map((translation) => ({ value: translation, label: translation }));

/** Changes the translation setting, and so every verse on screen. */
export function TranslationToggle() {
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label="Bible translation"
      options={OPTIONS}
      value={useSettings().translation}
      onChange={(translation) => updateSettings({ translation })}
    />
  );
}
