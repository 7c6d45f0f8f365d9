import type { blends as english } from '../en/blends';

export const blends: typeof english = {};
