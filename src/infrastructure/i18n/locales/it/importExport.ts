import type { importExport as english } from '../en/importExport';

export const importExport: typeof english = {
  title: 'Importa ed esporta',
  reading: 'Lettura dell’elenco…',
  formats: {
    csv: 'Tabella CSV',
    text: 'Elenco di testo',
  },
  import: {
    title: 'Importa',
    chooseFile: 'Scegli un file',
    chooseFileHint: 'Una tabella CSV o un elenco di testo',
    paste: 'Incolla un elenco',
    pasteHint: 'Codici o celle che hai copiato',
    note: 'Prima vedi un’anteprima. L’importazione non rimuove mai un pennarello.',
  },
  help: {
    title: 'Formati accettati',
    csv: 'Un pennarello per riga, sotto una riga di intestazioni. Serve solo il codice. Marca, serie, nome, hex, livello di inchiostro e nota di ricarica sono facoltativi, in qualsiasi ordine.',
    text: 'Una marca o una serie, seguita dai suoi codici, separati da virgole, spazi o a capo.',
  },
  export: {
    title: 'Esporta',
    empty: 'Quando avrai dei pennarelli, potrai salvarli o condividerli qui.',
    format: 'Formato',
    hints: {
      csv: 'Per i fogli di calcolo, con livelli di inchiostro e note.',
      text: 'Per i messaggi: codici per serie, senza inchiostro né note.',
    },
    saveFile: 'Salva come file',
    saved: 'File salvato',
    failed: 'Esportazione non riuscita. Controlla lo spazio libero e riprova.',
    tooLargeToCopy: 'È troppo per gli appunti. Salvalo come file.',
  },
  preview: {
    title: 'Anteprima importazione',
    failureTitle: 'Non è stato importato nulla',
    groups: {
      new: 'Nuovi',
      owned: 'Già tuoi',
      rejected: 'Scartati',
    },
    emptyGroups: {
      new: 'Nessun nuovo pennarello in questo elenco.',
      owned: 'Non hai ancora nessuno di questi pennarelli.',
      rejected: 'Tutte le righe sono state riconosciute.',
    },
    unownedCount_one:
      '{{count, number}} riga è esclusa perché l’elenco non indica che hai quel pennarello.',
    unownedCount_other:
      '{{count, number}} righe sono escluse perché l’elenco non indica che hai quei pennarelli.',
    customMarker: 'Pennarello personale',
    changesTo: 'Diventa: {{values}}',
    line: 'Riga {{lineNumber}}',
    addAsCustom: 'Aggiungi come pennarello personale',
    addAllAsCustom: 'Aggiungi {{total, number}} pennarelli personali',
    confirm_one: 'Importa ({{count, number}})',
    confirm_other: 'Importa ({{count, number}})',
    noChanges: 'Niente da importare',
    imported_one: '{{count, number}} pennarello importato',
    imported_other: '{{count, number}} pennarelli importati',
    rejectedCount_one: '{{count, number}} riga scartata',
    rejectedCount_other: '{{count, number}} righe scartate',
    confirmBoth: 'Aggiungi {{newCount}}, aggiorna {{updatedCount}}',
    confirmUpdate_one: 'Aggiorna {{count, number}} pennarello',
    confirmUpdate_other: 'Aggiorna {{count, number}} pennarelli',
    updated_one: '{{count, number}} pennarello aggiornato',
    updated_other: '{{count, number}} pennarelli aggiornati',
  },
  choices: {
    choose: 'Scegli',
    brand: 'Di che marca sono?',
    brandHint: 'Per i codici senza marca',
    series: 'Serie {{brand}}',
    seriesHint: 'Per i codici senza serie',
    oldCodes: 'Vecchi codici Ohuhu',
    oldCodesHint:
      'Alcuni di questi codici indicavano un altro colore prima della nuova numerazione',
  },
  failures: {
    empty: 'Nessun codice trovato. Copia prima un elenco o scegli un file che ne contenga uno.',
    tooLarge: 'Questo elenco supera i {{megabytes}} MB. Dividilo e importa le parti.',
    tooManyRows: 'Questo elenco ha più di {{rowLimit}} righe. Dividilo e importa le parti.',
    notUtf8:
      'Questo file non è testo UTF-8. Salva il foglio di calcolo come «CSV UTF-8» e riprova.',
    unreadable: 'Impossibile leggere l’elenco. Se è nel cloud, scaricalo prima e riprova.',
    missingCodeColumn:
      'Nessuna colonna si chiama «Codice». Aggiungi intestazioni come Marca, Serie e Codice sopra i pennarelli.',
    invalidQuotes:
      'La riga {{lineNumber}} ha virgolette isolate o non chiuse. Correggila e riprova.',
    lineTooLong: 'La riga {{lineNumber}} supera i {{lengthLimit}} caratteri. Dividila e riprova.',
  },
  rejections: {
    missingCode: 'Questa riga non ha un codice.',
    missingBrand: 'Manca la marca. Sceglila qui sopra.',
    unknownBrand: 'La marca «{{value}}» non è nel catalogo.',
    unknownSeries: 'La serie «{{value}}» non è nel catalogo di questa marca.',
    unknownCode: 'Il codice «{{value}}» non è nel catalogo di questa marca.',
    codeInOtherSeries: 'Il catalogo ha «{{value}}» solo in un’altra serie di questa marca.',
    unknownInkLevel: '«{{value}}» non è un livello di inchiostro. Usa Pieno, Quasi finito o Secco.',
    unknownOwnership: '«{{value}}» non dice se lo possiedi. Usa un numero, sì o no.',
    noteTooLong: 'La nota di ricarica supera i {{noteLimit}} caratteri.',
    extraCells:
      'Questa riga ha più celle che intestazioni. Metti tra virgolette il testo con virgola o punto e virgola.',
    invalidCustomMarker:
      'Un pennarello personale richiede un valore hex, una marca fino a {{brandLimit}} caratteri e un codice fino a {{codeLimit}}. Il nome può averne {{nameLimit}}.',
    conflictingDuplicate:
      'Una riga precedente ha questo pennarello con altri valori. Vale la precedente.',
  },
};
