import type { translator as english } from '../en/translator';

export const translator: typeof english = {};
