import type { colors as english } from '../en/colors';

export const colors: typeof english = {
  ownedFilter: 'I miei · {{total, number}}',
  editCollection: 'Aggiungi o rimuovi pennarelli',
  smallSwatches: 'Mostra campioni piccoli',
  largeSwatches: 'Mostra campioni grandi',
  sort: 'Ordina',
  sortOrders: {
    hue: 'Per tinta',
    code: 'Per codice',
    lightness: 'Per luminosità',
  },
  showCount_one: 'Mostra ({{count, number}})',
  showCount_other: 'Mostra ({{count, number}})',
  empty: {
    title: 'Ancora nessun pennarello – aggiungine qualcuno',
    message: 'Scegli un set intero in pochi tocchi o spunta i pennarelli uno a uno.',
  },
  browseCatalog: 'Sfoglia il catalogo',
  searchCatalog: 'Cerca in tutto il catalogo',
  noFilterResults: 'Nessun pennarello soddisfa tutti questi filtri.',
  resetFilters: 'Reimposta i filtri',
  hexHint: 'Un valore hex ha sei caratteri tra 0–9 e A–F dopo il #, come #3A7BD5.',
  closestTo: 'I più simili a {{hex}}',
  unknownMarkers: 'Non in catalogo',
  noSelection: {
    title: 'Scegli un pennarello',
    message: 'Scopri toni, mescolanze ed equivalenti in ogni marca.',
  },
  catalogFallback: 'Nessun risultato con i tuoi filtri. Questi vengono da tutto il catalogo.',
};
