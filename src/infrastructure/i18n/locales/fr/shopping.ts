import type { shopping as english } from '../en/shopping';

export const shopping: typeof english = {};
