import type { ComponentProps } from 'react';

import { Text } from './text';

/** A heading that this project wrote. It is sans-serif because the serif is reserved for the historic text. */
export function EditorialHeading(props: Omit<ComponentProps<typeof Text>, 'variant'>) {
  return <Text variant="control" {...props} />;
}
