import type { customMarkers as english } from '../en/customMarkers';

export const customMarkers: typeof english = {
  newTitle: 'Nuovo pennarello personale',
  editTitle: 'Modifica pennarello personale',
  preview: 'Anteprima: {{color}}',
  noColor: 'Ancora nessun colore',
  brandHint: 'Qualsiasi marca, in catalogo o no',
  code: 'Codice',
  codeHint: 'Come stampato sul tappo',
  name: 'Nome',
  nameHint: 'Facoltativo',
  hex: 'Colore (hex)',
  hexHint: 'Scrivilo o prendilo da una foto del tuo campione',
  saveAndNext: 'Salva e continua',
  saved: '{{code}} salvato',
  deleted: '{{code}} eliminato',
  removedButInUse: '{{code}} rimosso. Palette, ricette e diario ne conservano il colore.',
  inUse: 'Per eliminare {{code}}, toglilo prima da palette, ricette e diario.',
  photo: {
    pick: 'Prendi da una foto',
    hint: 'Tocca il tuo campione nella foto. Per un colore più fedele, correggi prima la luce.',
    use: 'Usa colore',
  },
  errors: {
    missingBrand: 'Inserisci la marca',
    missingCode: 'Inserisci il codice',
    invalidHex: 'Inserisci un valore hex come #3A7BD5 o prendilo da una foto',
    duplicateCustom: 'Hai già aggiunto {{brand}} {{code}}. Usa un altro codice.',
    duplicateBundled: '{{brand}} {{code}} è già nel catalogo. Cercalo in Colori.',
  },
};
