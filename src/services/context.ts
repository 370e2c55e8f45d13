import { createRequiredContext } from './required-context';
import type { Services } from './types';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
