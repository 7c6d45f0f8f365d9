export const measuredColor = {};
