import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { groupBy } from '../../domain/collections/group-by';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { SectionHeading } from '../../ui/section-heading';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { useDeferredSlice } from '../../ui/use-deferred-slice';
import { DocumentRow } from './document-row';
import { ShortcutCards } from './shortcut-cards';

const INITIAL_GROUP_COUNT = 2;

export function LibraryScreen() {
  const { documents, isSample } = useContent();
  const groups = useDeferredSlice([...groupBy(documents, (document) => document.groupName)], INITIAL_GROUP_COUNT);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen hasTabBar>
      <ScrollView ref={scrollViewRef}>
        <TabHeader title="Library" />
        <View style={[SCREEN_COLUMN, styles.content]}>
          {isSample && (
            <View style={styles.notice}>
              <Notice
                title="Sample library"
                message="These short texts were written to try the app. They are not historic documents."
              />
            </View>
          )}
          <ShortcutCards />
          <View style={styles.groups}>
            {groups.map(([groupName, groupDocuments]) => (
              <View key={groupName} style={styles.group}>
                <SectionHeading>{groupName}</SectionHeading>
                {groupDocuments.map((document) => (
                  <DocumentRow key={document.id} document={document} />
                ))}
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 32 },
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 32 },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  notice: { paddingBottom: 12 },
});
