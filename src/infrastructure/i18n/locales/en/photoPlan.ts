export const photoPlan = {};
