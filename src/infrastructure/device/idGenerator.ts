import type { IdGenerator } from '../../domain/ports/system';

/** Ids only have to be unique within one user's data, and Hermes has no `crypto`. */
export const idGenerator: IdGenerator = {
  generateId: () => Date.now().toString(36) + Math.random().toString(36).slice(2, 10),
};
