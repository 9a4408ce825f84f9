import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StudyPlan } from '../../../domain/learn/create-study-plan';
import { describeNextCards } from '../../../domain/learn/format-schedule';
import { GRADES } from '../../../domain/learn/schedule-review';
import { capitalizeText } from '../../../domain/text/capitalize-text';
import { formatCount } from '../../../domain/text/format-count';
import { Card } from '../../../ui/card';
import { goBack } from '../../../ui/navigation/go-back';
import { Text } from '../../../ui/text';
import { FooterButton, SessionFooter } from '../session/session-footer';
import { SessionScreen } from '../session/session-screen';
import { SessionSummary } from '../session/session-summary';
import type { CompletedReview } from './use-review-session';

interface ReviewSummaryProps {
  header: ReactNode;
  reviews: CompletedReview[];
  plan: StudyPlan;
  now: Date;
}

/** Shows while the queue is empty, whether or not anything was reviewed. */
export function ReviewSummary({ header, reviews, plan, now }: ReviewSummaryProps) {
  const cardCount = new Set(reviews.map((review) => review.previousState.passageId)).size;
  const footer = (
    <SessionFooter>
      <FooterButton variant="tonal" label="Practice" onPress={() => router.replace('/practice')} />
      <FooterButton label="Done" onPress={goBack} />
    </SessionFooter>
  );
  return (
    <SessionScreen header={header} footer={footer}>
      <SessionSummary
        icon={CheckCheck}
        title={cardCount === 0 ? 'All caught up' : `${formatCount(cardCount, 'card')} reviewed`}
        message={describeNextCards(plan, now)}
      >
        {cardCount > 0 && <GradeCounts reviews={reviews} />}
      </SessionSummary>
    </SessionScreen>
  );
}

function GradeCounts({ reviews }: { reviews: CompletedReview[] }) {
  return (
    <Card style={styles.counts}>
      {GRADES.map((grade) => {
        const label = capitalizeText(grade);
        const count = reviews.filter((review) => review.grade === grade).length;
        return (
          <View key={grade} accessible role="group" aria-label={`${label}: ${count}`} style={styles.count}>
            <Text variant="headline">{count}</Text>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', marginTop: 28 },
  count: { flex: 1, alignItems: 'center' },
});
