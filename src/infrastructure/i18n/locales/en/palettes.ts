export const palettes = {};
