import type { diary as english } from '../en/diary';

export const diary: typeof english = {
  newEntry: 'Nuova voce',
  markersUsed: 'Pennarelli usati',
  notes: 'Note',
  empty: {
    title: 'Inizia il tuo diario di disegno',
    message:
      'Conserva una foto di ogni opera con i pennarelli usati, così ritrovi sempre quei colori.',
  },
  placeholder: {
    title: 'Le tue opere, da vicino',
    message: 'Scegli una voce per vederne foto, pennarelli e note.',
  },
  entry: {
    title: 'Voce del diario',
    delete: 'Elimina voce',
    deleted: 'Voce eliminata',
    missingTitle: 'Voce non trovata',
    missingMessage: 'Questa voce non è più nel tuo diario.',
  },
  editor: {
    editTitle: 'Modifica voce',
    title: 'Titolo',
    titlePlaceholder: 'Che cosa hai disegnato?',
    titleRequired: 'Dai un titolo alla tua opera',
    notesPlaceholder: 'Carta, cosa ha funzionato, cosa provare la prossima volta',
    saved: 'Salvato nel tuo diario',
  },
  date: {
    label: 'Data',
    today: 'Oggi',
    previousMonth: 'Mese precedente',
    nextMonth: 'Mese successivo',
  },
  hours: {
    label: 'Ore impiegate',
    value: '{{hours}} h',
    hint: 'Facoltativo. Un’ora e mezza si scrive {{example}}.',
    malformed: 'Inserisci un numero come 2 o {{example}}, con al massimo due decimali',
    tooLarge: 'Inserisci al massimo {{limit}} ore',
  },
  rating: {
    label: 'La tua valutazione',
    value: 'Voto: {{rating}} su 5',
    clear: 'Rimuovi valutazione',
  },
  photos: {
    label: 'Foto',
    add: 'Aggiungi foto',
    position: 'Foto {{number}} di {{total, number}}',
    cover: 'Copertina',
    setCover: 'Usa come copertina',
    privacy: 'Le tue foto restano sul dispositivo',
    limit: 'Una voce contiene fino a {{limit}} foto. Rimuovine una per aggiungerne un’altra.',
    openHint: 'Apre la foto a schermo intero',
    previous: 'Foto precedente',
    next: 'Foto successiva',
    zoomIn: 'Ingrandisci',
    zoomOut: 'Riduci',
    missingMessage:
      'Impossibile leggere il file. Modifica la voce per aggiungere di nuovo la foto.',
  },
  palettes: {
    open: 'Da una palette',
    emptyTitle: 'Ancora nessuna palette salvata',
    emptyMessage:
      'Salvane una nella scheda Palette, poi aggiungi qui tutti i suoi pennarelli con un tocco.',
    backToEntry: 'Torna alla voce',
  },
  metrics: {
    artworkCount: 'Opere',
    hours: 'Ore',
    averageRating: 'Voto medio',
  },
  statistics: {
    title: 'Statistiche',
    byMonth: 'Per mese',
    earlier: 'Mesi precedenti',
    later: 'Mesi successivi',
    mostUsed: 'Pennarelli più usati',
    neverUsed: 'Mai usati',
    artworkCount_one: '{{count, number}} opera',
    artworkCount_other: '{{count, number}} opere',
    noneUsed: 'Indica i pennarelli nelle tue voci per vedere qui i tuoi preferiti.',
    allUsed: 'Hai usato tutti i tuoi pennarelli.',
    noneOwned: 'Aggiungi i tuoi pennarelli per vedere quali devi ancora provare.',
  },
};
