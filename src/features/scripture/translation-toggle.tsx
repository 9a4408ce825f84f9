import { TRANSLATIONS } from '../../domain/scripture/verse';
import { SegmentedControl } from '../../ui/segmented-control';
import { useReportFailure } from '../../ui/snackbar';
import { useSettings, useUserData } from '../../user-data/user-data-context';

const OPTIONS = TRANSLATIONS.map((translation) => ({ value: translation, label: translation }));

/** Changes the translation setting, and so every verse on screen. */
export function TranslationToggle() {
  const { settings } = useUserData();
  const reportFailure = useReportFailure();
  return (
    <SegmentedControl
      label="Bible translation"
      options={OPTIONS}
      value={useSettings().translation}
      onChange={(translation) =>
        reportFailure(settings.updateSettings({ translation }), 'Couldn’t save the translation')
      }
    />
  );
}
