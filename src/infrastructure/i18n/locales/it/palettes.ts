import type { palettes as english } from '../en/palettes';

export const palettes: typeof english = {
  saved: '«{{name}}» salvata in Palette',
  deleted: '«{{name}}» eliminata',
  save: 'Salva palette',
  rename: 'Rinomina',
  duplicate: 'Duplica',
  shareAsText: 'Condividi come testo',
  copyAsText: 'Copia come testo',
  minMarkerCount:
    'Le palette nascono dai tuoi pennarelli. Ti servono almeno {{limit}} colori con inchiostro.',
  sources: {
    scheme: 'Schema',
    scene: 'Scena',
    photo: 'Foto',
    import: 'Importata',
    ai: 'Suggerimento IA',
    idea: 'Idea',
  },
  schemes: {
    complementary: {
      name: 'Complementare',
      description: 'Tinte opposte, per il massimo contrasto',
    },
    analogous: {
      name: 'Analogo',
      description: 'Tinte vicine, facili da sfumare',
    },
    triad: {
      name: 'Triade',
      description: 'Tre tinte equidistanti, vivaci ed equilibrate',
    },
    split: {
      name: 'Complementare diviso',
      description: 'Le vicine della tinta opposta, un contrasto più morbido',
    },
    tetrad: {
      name: 'Tetrade',
      description: 'Due coppie di opposti, ricche e colorate',
    },
    monochrome: {
      name: 'Monocromatico',
      description: 'Una sola tinta, dal chiaro allo scuro',
    },
  },
  name: {
    label: 'Nome',
    hint: 'Compare nell’elenco e quando la condividi',
    required: 'Inserisci un nome',
    untitled: 'Nuova palette',
    photo: 'Palette da foto',
    copySuffix: '(copia)',
  },
  list: {
    title: 'Le tue palette',
    searchPlaceholder: 'Nome o codice del pennarello',
    noResults: 'Nessuna palette ha questo nome o codice.',
    unavailableCount_one: '{{count, number}} mancante o secco',
    unavailableCount_other: '{{count, number}} mancanti o secchi',
    empty: {
      title: 'Ancora nessuna palette',
      message: 'Parti da uno schema, una scena o una foto. Ogni colore sarà un tuo pennarello.',
      action: 'Sfoglia le scene',
    },
    noSelection: {
      title: 'Scegli una palette',
      message: 'Modificala qui, controllala in grigio o mettila sul cavalletto.',
    },
  },
  draft: {
    status: 'Bozza non salvata',
    title: 'Continuare la bozza?',
    message: '«{{name}}» ha modifiche non salvate.',
    continue: 'Continua',
  },
  picker: {
    title: 'Schema di colori',
    base: 'Pennarello di base',
    change: 'Cambia',
    changeBase: 'Cambia il pennarello di base',
    schemes: 'Con i tuoi pennarelli',
  },
  photo: {
    title: 'Palette da una foto',
    transparent: 'Questa immagine è trasparente e non ha colori. Provane un’altra.',
  },
  editor: {
    regenerate: 'Rigenera',
    undo: 'Annulla l’ultima modifica',
    shareOrRename: 'Condividi o rinomina',
    base: 'Base',
    lock: 'Blocca {{code}}',
    add: 'Aggiungi un colore',
    full: 'Una palette contiene al massimo {{limit}} colori',
    replace: 'Sostituisci',
    replaceMarker: 'Sostituisci {{code}}',
    useMarker: 'Usa {{code}}',
    moveUp: 'Sposta su',
    moveDown: 'Sposta giù',
    markerDetails: 'Dettagli del pennarello',
    remove: 'Rimuovi dalla palette',
    colorCount: 'Numero di colori',
    relatedScenes: 'Scene simili',
    greyView: 'Grigio',
    similarTo: 'Si confonde con {{codes}}',
  },
  notes: {
    tooFewMarkers: 'Aggiungi pennarelli per creare palette',
    allLocked: 'Tutti i colori sono bloccati. Sbloccane uno per rigenerare.',
    noAlternative: 'Non hai altri pennarelli adatti, quindi non c’è nulla da rigenerare.',
    greyBase: 'Un grigio non ha tinta, quindi ogni schema dà grigi più chiari e più scuri.',
  },
  vision: {
    chip: 'Visione',
    title: 'Visione dei colori',
    normal: {
      name: 'Visione normale',
      description: 'Nessuna simulazione',
    },
    protanopia: {
      name: 'Protanopia',
      description: 'Cecità al rosso',
    },
    deuteranopia: {
      name: 'Deuteranopia',
      description: 'Cecità al verde',
    },
    tritanopia: {
      name: 'Tritanopia',
      description: 'Cecità al blu',
    },
    achromatopsia: {
      name: 'Acromatopsia',
      description: 'Nessuna visione dei colori',
    },
  },
  import: {
    title: 'Importa una palette',
    action: 'Importa',
    label: 'Testo della palette',
    hint: 'Puoi incollare l’intero messaggio',
    emptyClipboard: 'Non c’è testo negli appunti',
    fallback: 'Sostituisce {{code}} (sconosciuto)',
    empty: {
      title: 'Hai ricevuto una palette?',
      message: 'Incolla il testo per vedere i pennarelli, e quali possiedi, prima di salvarla.',
    },
    errors: {
      textTooLong: 'Il testo è troppo lungo. Usa al massimo {{textLimit}} caratteri.',
      missingHeader: 'Nessuna palette trovata. Includi la riga che inizia con «PALETTE v1|».',
      multipleHeaders: 'Il testo contiene più palette. Incollane una alla volta.',
      newerVersion:
        'Questa palette viene da una versione più recente di Nibwise. Aggiorna l’app per importarla.',
      nameTooLong: 'Il nome della palette è troppo lungo. Accorcialo a {{nameLimit}} caratteri.',
      noColors: 'Nessun colore trovato. Ognuno va su una riga, come marca-serie:CODICE|#RRGGBB.',
    },
    skipped: {
      malformed_one: '{{count, number}} riga illeggibile saltata.',
      malformed_other: '{{count, number}} righe illeggibili saltate.',
      duplicate_one: '{{count, number}} colore ripetuto saltato.',
      duplicate_other: '{{count, number}} colori ripetuti saltati.',
      overLimit_one: '{{count, number}} colore oltre il limite di {{limit}} saltato.',
      overLimit_other: '{{count, number}} colori oltre il limite di {{limit}} saltati.',
      unmatched_one:
        '{{count, number}} codice sconosciuto saltato: non ti restano pennarelli per sostituirlo.',
      unmatched_other:
        '{{count, number}} codici sconosciuti saltati: non ti restano pennarelli per sostituirli.',
    },
  },
  missing: {
    title: 'Questa palette è stata eliminata',
    message: 'Non è più tra le tue palette salvate.',
  },
};
