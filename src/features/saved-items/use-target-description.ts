import { useMemo } from 'react';

import { useContent } from '../../content/content-context';
import { describeTargets, type TargetDescription } from '../../content/describe-targets';
import type { Target } from '../../domain/saved-items/target';
import { useSettings } from '../../user-data/user-data-context';

export function useTargetDescription({ targetType, targetId }: Target): TargetDescription {
  const content = useContent();
  const { translation } = useSettings();
  return useMemo(() => {
    const target = { targetType, targetId };
    return describeTargets(content, [target], translation)(target);
  }, [content, targetId, targetType, translation]);
}
