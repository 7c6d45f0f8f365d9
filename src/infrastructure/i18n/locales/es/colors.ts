import type { colors as english } from '../en/colors';

export const colors: typeof english = {
  ownedFilter: 'Míos · {{total, number}}',
  editCollection: 'Añadir o quitar rotuladores',
  smallSwatches: 'Mostrar muestras pequeñas',
  largeSwatches: 'Mostrar muestras grandes',
  sort: 'Ordenar',
  sortOrders: {
    hue: 'Por tono',
    code: 'Por código',
    lightness: 'Por luminosidad',
  },
  showCount_one: 'Mostrar {{count, number}}',
  showCount_other: 'Mostrar {{count, number}}',
  empty: {
    title: 'Aún no tienes rotuladores: añade algunos',
    message: 'Elige un set entero con unos toques o marca los rotuladores uno por uno.',
  },
  browseCatalog: 'Explorar el catálogo',
  searchCatalog: 'Buscar en todo el catálogo',
  noFilterResults: 'Ningún rotulador cumple todos estos filtros.',
  resetFilters: 'Restablecer filtros',
  hexHint: 'Un valor hex tiene seis caracteres de 0–9 y A–F tras el #, como #3A7BD5.',
  closestTo: 'Los más parecidos a {{hex}}',
  unknownMarkers: 'Fuera del catálogo',
  noSelection: {
    title: 'Elige un rotulador',
    message: 'Verás sus tonos, mezclas y equivalentes en cada marca.',
  },
  catalogFallback: 'Sin resultados con tus filtros. Estos son de todo el catálogo.',
};
