import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Settings from 'lucide-react-native/icons/settings';

import { IconButton } from '../../ui/icon-button';
import { MessageView } from '../../ui/message-view';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';

export function SavedItemsScreen() {
  const settingsButton = <IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />;
  return (
    <Screen hasTabBar header={<TabHeader title="My Stuff" actions={settingsButton} />}>
      <MessageView
        icon={Bookmark}
        title="Nothing saved yet"
        message="Choose your translation, font size and theme in Settings."
        action={{ label: 'Open Settings', onPress: () => router.push('/settings') }}
      />
    </Screen>
  );
}
