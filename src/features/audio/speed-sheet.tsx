import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { usePlayback, usePlaybackController } from './playback-context';

const RATE_OPTIONS = [0.75, 1, 1.25, 1.5, 2].map((rate) => ({ value: rate, label: `${rate}×` }));

export function SpeedSheet({ onClose }: { onClose: () => void }) {
  const controller = usePlaybackController();
  const rate = usePlayback((state) => state.rate);
  const selectRate = (selectedRate: number) => {
    controller.setRate(selectedRate);
    onClose();
  };
  return (
    <Sheet title="Speed" onClose={onClose}>
      <SegmentedControl label="Speed" options={RATE_OPTIONS} value={rate} onChange={selectRate} />
    </Sheet>
  );
}
