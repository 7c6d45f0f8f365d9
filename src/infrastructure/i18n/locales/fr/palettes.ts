import type { palettes as english } from '../en/palettes';

export const palettes: typeof english = {
  saved: '« {{name}} » enregistrée dans Palettes',
};
