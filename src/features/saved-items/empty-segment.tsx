import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';

import { MessageView } from '../../ui/message-view';
import { useLiveValue } from '../../user-data/live-value';
import { useUserData } from '../../user-data/user-data-context';

const LIBRARY_ACTION = { label: 'Open the Library', onPress: () => router.navigate('/') };

export interface EmptySegmentProps {
  icon: LucideIcon;
  /** Shown when another segment has items. */
  title: string;
  message: string;
}

export function EmptySegment({ icon, title, message }: EmptySegmentProps) {
  const { bookmarks, notes, readingList } = useUserData();
  const states = [useLiveValue(bookmarks), useLiveValue(notes), useLiveValue(notes.drafts), useLiveValue(readingList)];
  if (states.some(({ status }) => status === 'loading')) return null;

  const isNothingSaved = states.every(({ items }) => items?.size === 0);
  return (
    <MessageView
      icon={icon}
      title={isNothingSaved ? 'Nothing saved yet' : title}
      message={message}
      action={LIBRARY_ACTION}
    />
  );
}
