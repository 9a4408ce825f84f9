import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo } from 'react';

import { useContent } from '../../content/content-context';
import { listDecks } from '../../content/deck-queries';
import type { StudyInput } from '../../domain/learn/create-study-plan';
import { useNow } from '../../services/use-now';
import { MessageView } from '../../ui/message-view';
import { Screen } from '../../ui/screen';
import { useLiveValue } from '../../user-data/live-value';
import { useSettings, useUserData } from '../../user-data/user-data-context';

interface StudyInputLoaderProps {
  /** The header of the loading and error states. */
  header: ReactNode;
  children: (input: StudyInput) => ReactNode;
}

/** Renders `children` once the card states have loaded, and again when they, the settings or the time change. */
export function StudyInputLoader({ header, children }: StudyInputLoaderProps) {
  const content = useContent();
  const decks = useMemo(() => listDecks(content), [content]);
  const result = useLiveValue(useUserData().cardStates);
  const settings = useSettings();
  const now = useNow();

  if (result.status === 'ready') return children({ decks, cardStates: result.cardStates, settings, now });
  return (
    <Screen header={header}>
      {result.status === 'failed' && (
        <MessageView
          icon={TriangleAlert}
          title="Couldn’t load your progress"
          message="Nothing has been changed. Close the app and open it again."
        />
      )}
    </Screen>
  );
}
