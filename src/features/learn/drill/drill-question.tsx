import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DrillItem } from '../../../domain/learn/drill';
import type { Topic } from '../../../domain/library/topic';
import { useServices } from '../../../services/services-context';
import { Text } from '../../../ui/text';
import { useIsLandscapePhone } from '../../../ui/theme/use-is-landscape-phone';
import { useIsLargeWindow } from '../../../ui/theme/use-is-large-window';
import { CardPage } from '../session/card-page';
import { DoubleTapGuard } from '../session/double-tap-guard';
import { FooterButton, SessionFooter } from '../session/session-footer';
import { SessionScreen } from '../session/session-screen';
import { DrillFeedback } from './drill-feedback';
import { DrillOption } from './drill-option';
import { DrillVerse } from './drill-verse';

interface DrillQuestionProps {
  header: ReactNode;
  item: DrillItem;
  isLast: boolean;
  onFinish: (isCorrect: boolean) => void;
}

export function DrillQuestion({ header, item, isLast, onFinish }: DrillQuestionProps) {
  const { haptics } = useServices();
  const isLargeWindow = useIsLargeWindow();
  const isLandscapePhone = useIsLandscapePhone();
  const phoneOptionLayout = isLandscapePhone ? 'grid' : 'list';
  const optionLayout = isLargeWindow ? 'largeGrid' : phoneOptionLayout;
  const [chosenTopic, setChosenTopic] = useState<Topic>();
  const isCorrect = chosenTopic === item.topic;
  // The other options make way for the feedback, so that the correct one stays in view on a small phone.
  const shownOptions = item.options.filter((topic) => !chosenTopic || topic === chosenTopic || topic === item.topic);

  function chooseTopic(topic: Topic) {
    haptics.playLightImpact();
    setChosenTopic(topic);
  }

  function getOptionStatus(topic: Topic) {
    if (!chosenTopic) return 'open';
    return topic === item.topic ? 'correct' : 'wrong';
  }

  // A footer at the side is there from the start, so that the text does not reflow with the answer.
  const footer = (chosenTopic !== undefined || isLandscapePhone) && (
    <SessionFooter>
      <FooterButton label={isLast ? 'See score' : 'Next'} disabled={!chosenTopic} onPress={() => onFinish(isCorrect)} />
    </SessionFooter>
  );
  return (
    <SessionScreen header={header} footer={footer}>
      <CardPage isFollowingEnd={chosenTopic !== undefined}>
        <DrillVerse verse={item.verse} />
        <DoubleTapGuard style={styles.group}>
          <Text color="textSecondary" style={isLargeWindow && styles.largePrompt}>
            Which doctrine is this a proof of?
          </Text>
          <View style={styles[optionLayout]}>
            {shownOptions.map((topic) => (
              <DrillOption
                key={topic.id}
                topic={topic}
                layout={optionLayout}
                status={getOptionStatus(topic)}
                onPress={() => chooseTopic(topic)}
              />
            ))}
          </View>
        </DoubleTapGuard>
        {chosenTopic && <DrillFeedback item={item} isCorrect={isCorrect} />}
      </CardPage>
    </SessionScreen>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  largePrompt: { paddingVertical: 8, fontSize: 20, lineHeight: 28 },
  list: { gap: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  largeGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: 16 },
});
