export const blends = {};
