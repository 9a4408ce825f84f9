import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { TRANSLATION_NAMES } from '../../domain/scripture/verse';
import { Card, TouchableCard } from '../../ui/card';
import { Deferred } from '../../ui/deferred';
import { Chevron } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollColumn } from '../../ui/scroll-column';
import { SectionHeading } from '../../ui/section-heading';
import { SettingRow } from '../../ui/setting-row';
import { Text } from '../../ui/text';
import { useSettings } from '../../user-data/user-data-context';
import { LearnSettings } from '../learn';
import { DataSettings } from '../saved-items';
import { TranslationToggle } from '../scripture';
import { AppearanceControls } from './appearance-controls';

export function SettingsScreen() {
  const { translation } = useSettings();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollColumn>
        <SectionHeading>Reading</SectionHeading>
        <Card style={styles.card}>
          <SettingRow label="Bible translation" description={TRANSLATION_NAMES[translation]}>
            <TranslationToggle />
          </SettingRow>
          <AppearanceControls />
          <Text variant="passage">Passages and verses look like this.</Text>
        </Card>

        <LearnSettings />

        <Deferred>
          <DataSettings />

          <TouchableCard onPress={() => router.push('/about')} style={styles.aboutLink}>
            <SettingRow label="About" description="Privacy, editions, credits and licenses">
              <Chevron />
            </SettingRow>
          </TouchableCard>
        </Deferred>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  aboutLink: { marginTop: 24 },
});
