import { PRACTICE_MODES, type PracticeMode } from '../../../domain/learn/practice-setup';
import { SegmentedControl } from '../../../ui/segmented-control';

const MODE_LABELS: Record<PracticeMode, string> = {
  clauses: 'Clauses',
  letters: 'Initials',
  blanks: 'Blanks',
  typing: 'Write',
};

export const MODE_DESCRIPTIONS: Record<PracticeMode, string> = {
  clauses: 'Reveal the answer one clause at a time.',
  letters: 'Recite from the first letter of each word.',
  blanks: 'Read the answer, then hide more and more of its words.',
  typing: 'Type the answer and have it checked word by word.',
};

const OPTIONS = PRACTICE_MODES.map((value) => ({ value, label: MODE_LABELS[value] }));

export function ModeControl(props: { value: PracticeMode; onChange: (mode: PracticeMode) => void }) {
  return <SegmentedControl label="Mode" options={OPTIONS} {...props} />;
}
