export const ideaContent = {};
