import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { MessageView } from '../../ui/message-view';

/** Offers no retry, because RxDB rejects a query that has failed once until the database is reopened. */
export function LoadFailureMessage() {
  return (
    <MessageView
      icon={TriangleAlert}
      title="Couldn’t read your saved items"
      message="Nothing has been changed. Close the app and open it again."
    />
  );
}
