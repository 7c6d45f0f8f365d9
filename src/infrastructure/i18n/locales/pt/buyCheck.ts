import type { buyCheck as english } from '../en/buyCheck';

export const buyCheck: typeof english = {};
