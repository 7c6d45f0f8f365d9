import type { photoPlan as english } from '../en/photoPlan';

export const photoPlan: typeof english = {};
