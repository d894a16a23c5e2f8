import type { MutationDefinitions } from './definition';

export const fuelMutations = {} satisfies Partial<MutationDefinitions>;
