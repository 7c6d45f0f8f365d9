export const colorMap = {};
