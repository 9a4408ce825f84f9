import { useLocalSearchParams } from 'expo-router';

import { useContent } from '../../content/content-context';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader, TabHeader } from '../../ui/screen-header';
import { SearchView } from './search-view';

export function SearchScreen() {
  return (
    <Screen hasTabBar header={<TabHeader title="Search" />}>
      <SearchView initialDocumentId={null} />
    </Screen>
  );
}

/** Search opened from a document. It is pushed over the document, so Back returns there and the tab keeps its query. */
export function DocumentSearchScreen() {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  if (!useContent().findDocument(documentId)) return <NotFoundScreen />;
  return (
    <Screen header={<ScreenHeader title="Search" />}>
      <SearchView initialDocumentId={documentId} />
    </Screen>
  );
}
