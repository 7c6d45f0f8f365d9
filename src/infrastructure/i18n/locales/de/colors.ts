import type { colors as english } from '../en/colors';

export const colors: typeof english = {
  ownedFilter: 'Meine · {{total, number}}',
  editCollection: 'Marker hinzufügen oder entfernen',
  smallSwatches: 'Kleine Farbfelder anzeigen',
  largeSwatches: 'Große Farbfelder anzeigen',
  sort: 'Sortieren',
  sortOrders: {
    hue: 'Nach Farbton',
    code: 'Nach Code',
    lightness: 'Nach Helligkeit',
  },
  showCount_one: '{{count, number}} anzeigen',
  showCount_other: '{{count, number}} anzeigen',
  empty: {
    title: 'Noch keine Marker – füge welche hinzu',
    message: 'Wähle ein ganzes Set auf einmal oder hake Marker einzeln ab.',
  },
  browseCatalog: 'Im Katalog stöbern',
  searchCatalog: 'Im ganzen Katalog suchen',
  noFilterResults: 'Kein Marker passt zu all diesen Filtern.',
  resetFilters: 'Filter zurücksetzen',
  hexHint: 'Ein Hex-Wert hat nach dem # sechs Zeichen aus 0–9 und A–F, etwa #3A7BD5.',
  closestTo: 'Am nächsten an {{hex}}',
  unknownMarkers: 'Nicht im Katalog',
  noSelection: {
    title: 'Wähle einen Marker',
    message: 'Hier siehst du seine Abstufungen, Mischungen und Entsprechungen bei allen Marken.',
  },
  catalogFallback: 'Kein Treffer mit deinen Filtern. Diese stammen aus dem ganzen Katalog.',
};
