export const palettes = {
  saved: '“{{name}}” saved to Palettes',
};
