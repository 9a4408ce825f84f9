import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BookCheck from 'lucide-react-native/icons/book-check';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createStudyPlan, type StudyInput } from '../../domain/learn/create-study-plan';
import { TouchableCard } from '../../ui/card';
import { Deferred } from '../../ui/deferred';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { ScrollColumn } from '../../ui/scroll-column';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';
import { useDeferredSlice } from '../../ui/use-deferred-slice';
import { DeckRow } from './deck-row';
import { ProgressLegend } from './progress-grid';
import { StudyInputLoader } from './study-input-loader';
import { TodayCard } from './today-card';

const MIN_LINK_WIDTH = 130;

export function LearnScreen() {
  return <StudyInputLoader header={<LearnHeader />}>{(input) => <LearnView input={input} />}</StudyInputLoader>;
}

function LearnHeader() {
  return (
    <TabHeader
      title="Learn"
      actions={<IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />}
    />
  );
}

function LearnView({ input }: { input: StudyInput }) {
  const plan = createStudyPlan(input);
  const decks = useDeferredSlice(input.decks, 1);
  return (
    <Screen hasTabBar header={<LearnHeader />}>
      <ScrollColumn>
        <TodayCard plan={plan} now={input.now} />
        <View style={styles.links}>
          <ActivityLink icon={Repeat} label="Practice" href="/practice" />
          <ActivityLink icon={BookCheck} label="Proof drill" href="/drill" />
        </View>
        <SectionHeading>Decks</SectionHeading>
        {decks.map((deck) => (
          <DeckRow key={deck.id} deck={deck} plan={plan} cardStates={input.cardStates} />
        ))}
        <Deferred>
          <ProgressLegend />
        </Deferred>
      </ScrollColumn>
    </Screen>
  );
}

function ActivityLink({ icon, label, href }: { icon: LucideIcon; label: string; href: Href }) {
  const { fontScale } = useWindowDimensions();
  return (
    <TouchableCard onPress={() => router.push(href)} style={[styles.link, { flexBasis: MIN_LINK_WIDTH * fontScale }]}>
      <Icon icon={icon} color="primary" />
      <Text variant="label">{label}</Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, paddingTop: 12 },
  link: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 8, padding: 14, paddingRight: 4 },
});
