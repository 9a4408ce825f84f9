import type { ComponentProps } from 'react';

import { Text } from './text';
import { useAnnounceChanges } from './use-announce-changes';

/** Text whose changes the screen reader announces. */
export function StatusText(props: ComponentProps<typeof Text> & { children: string }) {
  useAnnounceChanges(props.children);
  return <Text {...props} />;
}
