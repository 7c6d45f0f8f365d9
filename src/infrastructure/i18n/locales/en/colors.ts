export const colors = {
  ownedFilter: 'Owned · {{total}}',
  editCollection: 'Add or remove markers',
  smallSwatches: 'Show small swatches',
  largeSwatches: 'Show large swatches',
  sort: 'Sort',
  sortOrders: {
    hue: 'By hue',
    code: 'By code',
    lightness: 'By lightness',
  },
  showCount_one: 'Show {{count}} marker',
  showCount_other: 'Show {{count}} markers',
  empty: {
    title: 'No markers owned yet – add some',
    message: 'Pick a whole set in a few taps, or tick markers one by one.',
  },
  browseCatalog: 'Browse the catalogue',
  searchCatalog: 'Search the whole catalogue',
  noFilterResults: 'No marker matches all of these filters.',
  resetFilters: 'Reset filters',
  hexHint: 'A hex value has six characters from 0–9 and A–F after the #, like #3A7BD5.',
  closestTo: 'Closest to {{hex}}',
  unknownMarkers: 'Not in the catalogue',
  noSelection: {
    title: 'Choose a marker',
    message: 'See its shades, blends and equivalents in every brand.',
  },
};
