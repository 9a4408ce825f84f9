import { router } from 'expo-router';
import BookDashed from 'lucide-react-native/icons/book-dashed';

import { MessageView } from './message-view';
import { Screen } from './screen';
import { ScreenHeader } from './screen-header';

export function NotFoundScreen() {
  return (
    <Screen header={<ScreenHeader />}>
      <MessageView
        icon={BookDashed}
        headingLevel={1}
        title="Not found"
        message="This link leads to something that is not in the library."
        action={{ label: 'Open the Library', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
