import { router } from 'expo-router';
import BookCheck from 'lucide-react-native/icons/book-check';

import type { DrillItem } from '../../../domain/learn/drill';
import { createVerseReference, formatReference } from '../../../domain/scripture/reference';
import { ListRow } from '../../../ui/list-row';
import { goBack } from '../../../ui/navigation/go-back';
import { getVerseHref } from '../../../ui/navigation/hrefs';
import { SectionHeading } from '../../../ui/section-heading';
import { Text } from '../../../ui/text';
import { VerseText } from '../../scripture';
import { FooterButton, SessionFooter } from '../session/session-footer';
import { SessionHeader } from '../session/session-header';
import { SessionScreen } from '../session/session-screen';
import { SessionSummary } from '../session/session-summary';

interface DrillSummaryProps {
  itemCount: number;
  missedItems: DrillItem[];
  onNewRound: () => void;
}

export function DrillSummary({ itemCount, missedItems, onNewRound }: DrillSummaryProps) {
  const hasMisses = missedItems.length > 0;
  const footer = (
    <SessionFooter>
      <FooterButton variant="tonal" label="Done" onPress={goBack} />
      <FooterButton label="New round" onPress={onNewRound} />
    </SessionFooter>
  );
  return (
    <SessionScreen header={<SessionHeader />} footer={footer}>
      <SessionSummary
        icon={BookCheck}
        title={`${itemCount - missedItems.length} of ${itemCount} correct`}
        message={hasMisses ? 'Open a verse to see every passage that cites it.' : 'A perfect round.'}
      >
        {hasMisses && <SectionHeading>To revisit</SectionHeading>}
        {missedItems.map(({ verse, topic }) => (
          <ListRow key={verse.key} onPress={() => router.push(getVerseHref(createVerseReference(verse)))}>
            <Text variant="captionBold" color="primary">
              {`${formatReference(createVerseReference(verse))} · ${topic.name}`}
            </Text>
            <VerseText verse={verse} variant="excerpt" numberOfLines={2} />
          </ListRow>
        ))}
      </SessionSummary>
    </SessionScreen>
  );
}
