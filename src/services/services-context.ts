import { createRequiredContext } from './create-required-context';
import type { Services } from './services';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
