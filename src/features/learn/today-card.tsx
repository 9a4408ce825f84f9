import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import type { StudyPlan } from '../../domain/learn/create-study-plan';
import { describeNextCards } from '../../domain/learn/format-schedule';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Heading, Text } from '../../ui/text';
import { useIsLandscapePhone } from '../../ui/theme/use-is-landscape-phone';

export function TodayCard({ plan, now }: { plan: StudyPlan; now: Date }) {
  const isLandscapePhone = useIsLandscapePhone();
  const dueCount = plan.duePassageIds.length;
  const newCount = plan.newPassageIds.length;
  const cardCount = dueCount + newCount;

  if (cardCount === 0) {
    return (
      <Card style={styles.caughtUp}>
        <Icon icon={CircleCheck} size={26} color="insertion" />
        <View style={styles.caughtUpTexts}>
          <Heading variant="title">All caught up</Heading>
          <Text color="textSecondary">{describeNextCards(plan, now)}</Text>
        </View>
      </Card>
    );
  }

  const breakdown = `${cardCount === 1 ? 'card' : 'cards'} today · ${dueCount} due, ${newCount} new`;
  return (
    <Card style={isLandscapePhone ? styles.rowCard : styles.card}>
      <View accessible style={[styles.count, isLandscapePhone && styles.rowCount]}>
        <Text variant="display" maxFontSizeMultiplier={1.3} style={styles.number}>
          {cardCount}
        </Text>
        <Text color="textSecondary">{breakdown}</Text>
      </View>
      <Button
        label="Start review"
        onPress={() => router.push('/review')}
        style={isLandscapePhone && styles.rowButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 18, paddingTop: 12 },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  rowCard: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 18, paddingVertical: 12 },
  rowCount: { flex: 2 },
  rowButton: { flex: 1 },
  number: { fontSize: 46, lineHeight: 60 },
  caughtUp: { padding: 18, flexDirection: 'row', alignItems: 'center', gap: 12 },
  caughtUpTexts: { flex: 1 },
});
