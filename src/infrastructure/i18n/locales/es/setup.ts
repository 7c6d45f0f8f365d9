import type { setup as english } from '../en/setup';

export const setup: typeof english = {
  tagline: 'Compara, mezcla y planifica con los rotuladores que tienes. Sin conexión y sin cuenta.',
  start: 'Elegir mis rotuladores',
  skip: 'Omitir',
  progress: 'Paso {{step}} de {{total, number}}',
  brandsTitle: '¿Qué marcas tienes?',
  searchBrands: 'Buscar marcas',
  noBrand: 'Ninguna marca o serie del catálogo se llama así.',
  ownedCount_one: 'Tienes {{count, number}}',
  ownedCount_other: 'Tienes {{count, number}}',
  ownedOfTotal: 'Tienes {{owned}} de {{total, number}}',
  finishWith_one: 'Terminar con {{count, number}} rotulador',
  finishWith_other: 'Terminar con {{count, number}} rotuladores',
  finishEmpty: 'Continuar sin rotuladores',
  modes: {
    sets: 'Sets',
    singles: 'Sueltos',
  },
  ownAll: 'Toda la serie {{series}}',
  setMissing: '¿No aparece tu set?',
  tickSingles: 'Marcar uno por uno',
};
