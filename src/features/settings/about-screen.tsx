import Constants from 'expo-constants';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { useContent } from '../../content/content-context';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollColumn } from '../../ui/scroll-column';
import { SectionHeading } from '../../ui/section-heading';
import { Heading, Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme/theme';
import { useDeferredSlice } from '../../ui/use-deferred-slice';
import { type Credit, CREDIT_SECTIONS } from './credits';

export function AboutScreen() {
  const styles = useStyles();
  const documentCredits = useContent().documents.map(({ title, edition, license }) => ({
    title,
    text: `${edition}. ${license}.`,
  }));
  const sections = useDeferredSlice([{ heading: 'Editions', credits: documentCredits }, ...CREDIT_SECTIONS], 1);

  return (
    <Screen header={<ScreenHeader title="About" />}>
      <ScrollColumn>
        <View style={styles.name}>
          <Text variant="headline">Reformed Confessions Study</Text>
          <Text color="textSecondary">Version {Constants.expoConfig?.version}</Text>
        </View>
        <Notice
          icon={ShieldCheck}
          title="Your privacy"
          message="No account, no ads, no tracking and no network. Your notes and progress stay on this device, and leave it only when you export or share them."
        />
        {sections.map(({ heading, credits }) => (
          <View key={heading}>
            <SectionHeading>{heading}</SectionHeading>
            {credits.map((credit) => (
              <CreditRow key={credit.title} credit={credit} />
            ))}
          </View>
        ))}
      </ScrollColumn>
    </Screen>
  );
}

function CreditRow({ credit }: { credit: Credit }) {
  return (
    <View style={useStyles().credit}>
      <Heading level={3} variant="title">
        {credit.title}
      </Heading>
      <Text color="textSecondary">{credit.text}</Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  name: { gap: 2, paddingTop: 12, paddingBottom: 16 },
  credit: { gap: 4, paddingVertical: 12, borderBottomWidth: 1, borderBottomColor: colors.border },
}));
