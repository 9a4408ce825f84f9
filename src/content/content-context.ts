import { createRequiredContext } from '../services/create-required-context';
import type { Content } from './content';

export const [ContentContext, useContent] = createRequiredContext<Content>('ContentContext');
