import type { translator as english } from '../en/translator';

export const translator: typeof english = {
  title: 'Traduttore di ricette',
  source: {
    any: 'Da qualsiasi marca',
    brand: 'Da {{brand}}',
    detect: 'Rileva dal testo',
  },
  target: {
    title: 'Traduci per',
    any: 'Ai miei pennarelli',
    brand: 'Ai miei {{brand}}',
    all: 'Tutti i miei pennarelli',
  },
  input: {
    label: 'Testo della ricetta',
    placeholder: 'Incolla un tutorial o scrivi codici come E11, E13, E15',
    edit: 'Modifica il testo della ricetta',
    clear: 'Cancella il testo',
    cleared: 'Testo cancellato',
    nothingToPaste: 'Niente da incollare. Copia prima una ricetta.',
  },
  intro: {
    title: 'Segui qualsiasi tutorial',
    message:
      'Incollalo così com’è. Nibwise trova i codici e sceglie il tuo pennarello più simile per ogni passaggio.',
    tryExample: 'Prova un esempio',
    example: 'Pelle: E11, E13 e E15\nSciarpa: B02 / B05 / B18',
  },
  noMarkers: {
    title: 'Nessun pennarello in cui tradurre',
    message: 'Aggiungi i tuoi pennarelli per seguire ogni tutorial con i tuoi colori.',
  },
  noCodes: {
    title: 'Nessun pennarello trovato',
    message: 'Scrivi codici o nomi di colori, oppure scegli un’altra marca qui sopra.',
  },
  reading: 'Lettura della ricetta…',
  tooLong: 'Il testo supera i {{limit}} caratteri. Incolla solo la parte con la ricetta.',
  tooManyMarkers: 'La ricetta ha più di {{limit}} pennarelli. Traducila in più parti.',
  ambiguous: {
    title: 'Per quale marca è la ricetta?',
    message: 'Corrisponde a più marche, con colori diversi.',
  },
  numbering: {
    title: 'Codici Ohuhu vecchi o attuali?',
    message: 'La nuova numerazione di Ohuhu ha cambiato il colore di {{codes}}.',
    current: 'Codici attuali',
    old: 'Codici vecchi',
  },
  unknown: {
    title_one: '{{count, number}} codice non riconosciuto',
    title_other: '{{count, number}} codici non riconosciuti',
    message: 'Tocca un codice per indicare il pennarello.',
    question: 'Quale pennarello è {{code}}?',
    search: 'Cerca nel catalogo',
  },
  missing: {
    title: 'Manca',
    noMatch: 'Non resta un pennarello simile per questo passaggio',
    noBlender: 'Non hai un blender utilizzabile',
    suggestion: 'Andrebbe bene',
  },
  warnings: {
    lighter:
      '{{code}} è più chiaro di {{otherCode}}, ma questo passaggio dovrebbe essere più scuro.',
    darker:
      '{{code}} è più scuro di {{otherCode}}, ma questo passaggio dovrebbe essere più chiaro.',
    duplicate: '{{code}} è già usato per {{otherSourceCode}}.',
  },
  replaceHint: 'Tocca un passaggio per usare un altro pennarello.',
  replaceTitle: 'Il tuo pennarello per {{brand}} {{code}}',
  saveAsRecipe: 'Salva ricetta',
  saved: {
    matched: '{{marker}} per {{source}}',
    missing: 'Ancora nessun pennarello per {{source}}',
    original: 'Ricetta originale',
  },
  resetReplacements: 'Torna agli abbinamenti migliori',
};
