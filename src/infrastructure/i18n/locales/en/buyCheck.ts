export const buyCheck = {};
