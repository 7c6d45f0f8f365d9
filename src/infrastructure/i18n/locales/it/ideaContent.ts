import type { ideaContent as english } from '../en/ideaContent';

export const ideaContent: typeof english = {};
