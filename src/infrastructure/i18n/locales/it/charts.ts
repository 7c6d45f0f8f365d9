import type { charts as english } from '../en/charts';

export const charts: typeof english = {
  title: 'Cartella colori',
  chartNumber: 'Cartella {{number}}',
  pageNumber: 'Pagina {{number}} di {{total, number}}',
  pageCount_one: '{{count, number}} pagina',
  pageCount_other: '{{count, number}} pagine',
  preview: 'Anteprima della pagina',
  previousPage: 'Pagina precedente',
  nextPage: 'Pagina successiva',
  style: 'Tipo di cartella',
  styles: {
    filled: 'A colori',
    blank: 'Vuota',
  },
  styleHints: {
    filled:
      'La tua collezione a colpo d’occhio. I colori stampati si avvicinano soltanto all’inchiostro vero.',
    blank:
      'Stampa solo fronte sulla tua carta da disegno. Colorala e fotografala per misurare i tuoi inchiostri.',
  },
  scope: 'Pennarelli da includere',
  paperSize: 'Formato carta',
  paperSizes: {
    a4: 'A4',
    letter: 'Lettera USA',
  },
  print: 'Stampa',
  printFailed: 'Impossibile stampare la cartella. Riprova.',
  openReader: 'Leggi',
  empty: {
    title: 'Ancora nessun colore da stampare',
    message:
      'Aggiungi i tuoi pennarelli per stampare la tua cartella colori, già colorata o vuota da riempire a mano.',
  },
  sheet: {
    footer: 'Nibwise · {{page}}',
    instruction:
      'Riempi ogni casella e lascia bianchi gli spazi. A inchiostro asciutto, fotografa la pagina in Nibwise con i quattro punti.',
  },
  reader: {
    title: 'Leggi cartella colori',
    printBlank: 'Stampa una cartella vuota',
    printedCharts: 'Le tue cartelle vuote',
    progress: 'Misurati: {{measured}} su {{total, number}}',
    noCharts: {
      title: 'Inizia da una cartella colori vuota',
      message:
        'Stampala, colora le caselle e fotografa ogni pagina. Nibwise userà il tuo inchiostro vero al posto delle cartelle dei produttori.',
    },
    intro: {
      title: 'Fotografa una pagina colorata',
      message:
        'Stendila alla luce del giorno, senza flash. Riempi l’inquadratura lasciando in vista i quattro punti neri.',
    },
  },
  align: {
    photoLabel: 'Foto della pagina con quattro anelli agli angoli',
    confirm: 'Leggi i colori',
    titles: {
      offMarks: 'Trascina ogni anello su un punto nero',
      unknownPage: 'Pagina non riconosciuta',
    },
    messages: {
      aligned:
        'Pagina riconosciuta. Controlla che la griglia sia sulle caselle e trascina un anello per correggerla.',
      offMarks:
        'L’anello si aggancia se lo lasci vicino a un punto. Altrimenti scatta una foto più vicina e nitida.',
      unknownPage:
        'Controlla che gli anelli siano sui punti agli angoli, o fotografa la pagina distesa più da vicino. Per una cartella di un altro dispositivo serve il suo backup.',
    },
  },
  review: {
    legend: 'A sinistra il colore attuale, a destra il tuo inchiostro.',
    nothingRead: 'Nessun colore leggibile',
    skipped_one: '{{count, number}} casella saltata: {{codes}}',
    skipped_other: '{{count, number}} caselle saltate: {{codes}}',
    skipReasons: {
      empty: 'Senza inchiostro, o troppo chiaro per distinguerlo dalla carta.',
      clipped:
        'Lì la carta è sovraesposta. Scatta una foto più scura, senza flash né filtro da scanner.',
      tooDark: 'Lì la carta è troppo scura. Scatta una foto con più luce.',
      uneven: 'Lì un’ombra o una sbavatura copre la carta. Scatta una foto con luce uniforme.',
    },
    largeChanges_one: '{{count, number}} grande differenza',
    largeChanges_other: '{{count, number}} grandi differenze',
    largeChangeHint:
      'Era il pennarello giusto? Una grande differenza si salva solo se la selezioni.',
    adjust: 'Vedi foto',
    save_one: 'Salva {{count, number}} colore',
    save_other: 'Salva {{count, number}} colori',
    reading: 'Lettura dei colori…',
  },
};
