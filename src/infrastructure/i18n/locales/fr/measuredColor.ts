import type { measuredColor as english } from '../en/measuredColor';

export const measuredColor: typeof english = {};
