export const translator = {};
