import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { usePlayback, usePlaybackController } from './playback-context';

/** Returns the icon, label and action of a play and pause button. */
export function usePlayToggle() {
  const controller = usePlaybackController();
  const status = usePlayback((state) => state.status);
  const play = () => controller.play();

  if (status === 'playing') return { icon: Pause, label: 'Pause', isFilled: true, onPress: () => controller.pause() };
  if (status === 'failed') return { icon: RefreshCw, label: 'Try again', isFilled: false, onPress: play };
  return { icon: Play, label: 'Play', isFilled: true, onPress: play, disabled: status === 'loading' };
}
