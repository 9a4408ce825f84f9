import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import type { Passage } from '../../../domain/library/passage';
import { ListRow } from '../../../ui/list-row';
import { goBack } from '../../../ui/navigation/go-back';
import { getPassageHref } from '../../../ui/navigation/hrefs';
import { Screen } from '../../../ui/screen';
import { SectionHeading } from '../../../ui/section-heading';
import { Text } from '../../../ui/text';
import { FooterButton, SessionFooter } from '../session/session-footer';
import { SessionSummary } from '../session/session-summary';

interface PracticeSummaryProps {
  header: ReactNode;
  questionCount: number;
  missedPassages: Passage[];
  /** Repeats the misses, or the whole selection when there are none. */
  onRepeat: () => void;
}

export function PracticeSummary({ header, questionCount, missedPassages, onRepeat }: PracticeSummaryProps) {
  const hasMisses = missedPassages.length > 0;
  const footer = (
    <SessionFooter>
      <FooterButton variant="tonal" label="Done" onPress={goBack} />
      <FooterButton label={hasMisses ? 'Repeat the misses' : 'Start again'} onPress={onRepeat} />
    </SessionFooter>
  );
  return (
    <Screen header={header} footer={footer}>
      <SessionSummary
        icon={hasMisses ? Repeat : CheckCheck}
        title={`${questionCount - missedPassages.length} of ${questionCount} from memory`}
        message={hasMisses ? 'Repeat the misses until none is left.' : 'Well done. Nothing was missed.'}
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
    </Screen>
  );
}
