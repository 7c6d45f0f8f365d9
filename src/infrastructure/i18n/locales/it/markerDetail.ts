import type { markerDetail as english } from '../en/markerDetail';

export const markerDetail: typeof english = {
  inCollection: 'Nella mia collezione',
  copyHex: 'Copia {{hex}}',
  refillNote: 'Nota di ricarica',
  noteLabel: 'Nota',
  noteHint: 'Quando l’hai ricaricato o cosa comprare.',
  swatchPhoto: 'Foto del campione',
  swatchPhotoOf: 'Il tuo campione di {{code}}',
  shades: {
    title: 'Luce e ombra',
    lighter: 'Più chiaro',
    darker: 'Più scuro',
    current: 'Questo',
    none: 'Nessuno',
  },
  blend: {
    title: 'Mescolanza',
    change: 'Cambia pennarello',
    pickerTitle: 'Mescola {{code}} con',
    result: 'Con {{marker}}: circa {{hex}}. Prova su un foglio di scarto.',
    empty: 'Aggiungi gli altri tuoi pennarelli per vedere come si mescolano con questo.',
  },
  alternatives: 'Alternative più simili',
  onlyMine: 'Solo i miei',
  equivalents: 'Nelle altre marche',
  notes: {
    blender:
      'Un blender non ha colore. Ammorbidisce i bordi e schiarisce l’inchiostro, quindi è escluso dai confronti.',
    fluorescent: 'L’inchiostro fluorescente su carta è più vivo che su qualsiasi schermo.',
    metallic:
      'Lo schermo mostra solo il colore di base dell’inchiostro metallico, non la sua lucentezza.',
    unknown:
      'Questo pennarello non è nel catalogo di questa versione. Tutto ciò che hai annotato resta salvato.',
  },
  startPalette: 'Crea palette',
};
