import type { customMarkers as english } from '../en/customMarkers';

export const customMarkers: typeof english = {};
