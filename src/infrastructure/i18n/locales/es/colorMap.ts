import type { colorMap as english } from '../en/colorMap';

export const colorMap: typeof english = {};
