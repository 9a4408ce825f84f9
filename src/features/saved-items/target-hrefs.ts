import type { Href } from 'expo-router';

import type { Target } from '../../domain/saved-items/target';
import { getPassageHref } from '../../ui/navigation/hrefs';

export function getTargetHref({ targetType, targetId }: Target): Href {
  return targetType === 'passage'
    ? getPassageHref(targetId)
    : { pathname: '/verse/[referenceId]', params: { referenceId: targetId } };
}

export function getNoteHref({ targetType, targetId }: Target): Href {
  return { pathname: '/note/[targetType]/[targetId]', params: { targetType, targetId } };
}
