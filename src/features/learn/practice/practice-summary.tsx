import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import type { Passage } from '../../../domain/library/passage';
import { formatCount } from '../../../domain/text/format-count';
import { ListRow } from '../../../ui/list-row';
import { goBack } from '../../../ui/navigation/go-back';
import { getPassageHref } from '../../../ui/navigation/hrefs';
import { SectionHeading } from '../../../ui/section-heading';
import { Text } from '../../../ui/text';
import { FooterButton, SessionFooter } from '../session/session-footer';
import type { SessionProgress } from '../session/session-header';
import { SessionScreen } from '../session/session-screen';
import { SessionSummary } from '../session/session-summary';

interface PracticeSummaryProps {
  header: ReactNode;
  progress: SessionProgress;
  missedPassages: Passage[];
  /** Resumes an unfinished round. */
  onContinue: () => void;
  /** Repeats the misses, or the whole selection when there are none. */
  onRepeat: () => void;
}

/** The results of a finished round, or of an unfinished one so far. */
export function PracticeSummary({ header, progress, missedPassages, onContinue, onRepeat }: PracticeSummaryProps) {
  const { finishedCount, totalCount } = progress;
  const remainingCount = totalCount - finishedCount;
  const hasMisses = missedPassages.length > 0;
  const doneButton = <FooterButton variant="tonal" label="Done" onPress={goBack} />;
  const footer =
    remainingCount > 0 ? (
      <SessionFooter>
        {hasMisses ? <FooterButton variant="tonal" label="Retry misses" onPress={onRepeat} /> : doneButton}
        <FooterButton label="Continue" onPress={onContinue} />
      </SessionFooter>
    ) : (
      <SessionFooter>
        {doneButton}
        <FooterButton label={hasMisses ? 'Retry misses' : 'Start again'} onPress={onRepeat} />
      </SessionFooter>
    );
  return (
    <SessionScreen header={header} footer={footer}>
      <SessionSummary
        icon={hasMisses ? Repeat : CheckCheck}
        title={`${finishedCount - missedPassages.length} of ${finishedCount} from memory`}
        message={describeNextStep(remainingCount, hasMisses)}
      >
        {hasMisses && <SectionHeading>To work on</SectionHeading>}
        {missedPassages.map((passage) => (
          <ListRow key={passage.id} onPress={() => router.push(getPassageHref(passage.id))}>
            <Text variant="captionBold" color="primary">
              {passage.label}
            </Text>
            <Text variant="excerpt">{passage.title}</Text>
          </ListRow>
        ))}
      </SessionSummary>
    </SessionScreen>
  );
}

function describeNextStep(remainingCount: number, hasMisses: boolean): string {
  if (remainingCount > 0) return `${formatCount(remainingCount, 'question')} to go.`;
  return hasMisses ? 'Practice the misses until none is left.' : 'Well done. Nothing was missed.';
}
