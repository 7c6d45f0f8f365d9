import type { blends as english } from '../en/blends';

export const blends: typeof english = {
  intro:
    'Chiaro, medio e scuro con i tuoi pennarelli. Tocca una sfumatura per aprirla sul cavalletto.',
  bestTrio: 'Miglior trio con {{code}}',
  trioTitle: 'Sfumatura {{light}}, {{mid}}, {{dark}}',
  makerNumbering: 'Numerazione del produttore',
  saveRecipe: 'Salva ricetta',
  completes: 'Completerebbe questa sfumatura',
  recipeSteps:
    '1. Riempi tutta la forma con {{light}}.\n2. Finché è umido, stendi {{dark}} nelle ombre.\n3. Ammorbidisci il bordo con {{mid}}.\n4. Ripassa tutto con {{light}}.',
  empty: {
    title: 'Qui non ci sono ancora sfumature',
    message: 'Per una sfumatura servono pennarelli chiari e scuri di tinta simile.',
  },
  loading: 'Ricerca delle sfumature…',
};
