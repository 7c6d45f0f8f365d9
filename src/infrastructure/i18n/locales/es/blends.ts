import type { blends as english } from '../en/blends';

export const blends: typeof english = {
  intro:
    'Claro, medio y oscuro con tus rotuladores. Toca un degradado para abrirlo en el caballete.',
  bestTrio: 'Mejor trío con {{code}}',
  trioTitle: 'Degradado {{light}}, {{mid}}, {{dark}}',
  makerNumbering: 'Numeración del fabricante',
  saveRecipe: 'Guardar receta',
  completes: 'Completaría este degradado',
  recipeSteps:
    '1. Rellena toda la forma con {{light}}.\n2. En húmedo, aplica {{dark}} en las sombras.\n3. Suaviza el borde con {{mid}}.\n4. Repasa todo con {{light}}.',
  empty: {
    title: 'Aún no hay degradados aquí',
    message: 'Un degradado necesita rotuladores claros y oscuros de un tono parecido.',
  },
  loading: 'Buscando degradados…',
};
