import type { importExport as english } from '../en/importExport';

export const importExport: typeof english = {};
