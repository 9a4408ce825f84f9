import Hourglass from 'lucide-react-native/icons/hourglass';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { formatTrackRange } from '../../domain/audio/track-range';
import { Chip } from '../../ui/chip';
import { READING_MARGIN } from '../../ui/theme/layout';
import { useIsShortWindow } from '../../ui/theme/use-is-short-window';
import { usePlayback, usePlaybackController } from './playback-context';
import { RepeatSheet } from './repeat-sheet';
import { SpeedSheet } from './speed-sheet';

/** In a narrower window, or beside the text, the three chips fit only without their icons. */
const MIN_WIDTH_FOR_ICONS = 360;

/** The speed, repeat and answer delay chips. They scroll sideways, so that large text does not crowd out the answer. */
export function PlaybackOptions() {
  const controller = usePlaybackController();
  const rate = usePlayback((state) => state.rate);
  const repeatRange = usePlayback(({ playhead }) => playhead?.repeatRange ?? null);
  const isAnswerDelayEnabled = usePlayback(({ playhead }) => playhead?.isAnswerDelayEnabled ?? false);
  const [openSheet, setOpenSheet] = useState<'speed' | 'repeat' | null>(null);
  const isShortWindow = useIsShortWindow();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS && !isShortWindow;
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <Chip label={`${rate}×`} aria-label={`Speed, ${rate}×`} onPress={() => setOpenSheet('speed')} />
        <Chip
          icon={hasIcons ? Repeat : undefined}
          label={repeatRange ? formatTrackRange(repeatRange) : 'Repeat'}
          aria-label={`Repeat, ${repeatRange ? formatTrackRange(repeatRange) : 'off'}`}
          isSelected={repeatRange !== null}
          onPress={() => setOpenSheet('repeat')}
        />
        <Chip
          icon={hasIcons ? Hourglass : undefined}
          label="Pause to answer"
          role="switch"
          aria-checked={isAnswerDelayEnabled}
          isSelected={isAnswerDelayEnabled}
          onPress={() => controller.setAnswerDelayEnabled(!isAnswerDelayEnabled)}
        />
      </ScrollView>
      {openSheet === 'speed' && <SpeedSheet onClose={closeSheet} />}
      {openSheet === 'repeat' && <RepeatSheet onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { marginTop: 6, marginHorizontal: -READING_MARGIN },
  chips: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingHorizontal: 12 },
});
