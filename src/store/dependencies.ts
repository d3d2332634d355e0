import type { Core } from '../db/core';
import type { Services } from '../services/services';

/** The third argument of every thunk. */
export type Dependencies = { services: Services; core: Core };
