import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { TARGET_TYPES, getTargetKey, type Target } from '../../domain/saved-items/target';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useUserData } from '../../user-data/user-data-context';
import { LoadFailureMessage } from './load-failure-message';
import { NoteEditor } from './note-editor';
import { useLoadStatus } from './use-load-status';

export function NoteEditorScreen() {
  const { targetType: typeParam, targetId } = useLocalSearchParams<Record<keyof Target, string>>();
  const target = useMemo(() => {
    const targetType = TARGET_TYPES.find((type) => type === typeParam);
    return targetType && { targetType, targetId };
  }, [targetId, typeParam]);
  const { notes } = useUserData();
  const statuses = [useLoadStatus(notes), useLoadStatus(notes.drafts)];

  if (!target) return <NotFoundScreen />;
  if (statuses.every((status) => status === 'ready')) return <NoteEditor key={getTargetKey(target)} target={target} />;
  return (
    <Screen header={<ScreenHeader title="Note" />}>{statuses.includes('failed') && <LoadFailureMessage />}</Screen>
  );
}
