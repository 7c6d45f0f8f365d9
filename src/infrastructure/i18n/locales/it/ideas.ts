import type { ideas as english } from '../en/ideas';

export const ideas: typeof english = {
  viewLabel: 'Vista',
  views: {
    ideas: 'Idee',
    diary: 'Diario',
  },
  categories: {
    all: 'Tutto',
    technique: 'Tecniche',
    challenge: 'Sfide',
    palettes: 'Palette',
    favorites: 'Preferite',
  },
  kinds: {
    technique: 'Tecnica',
    challenge: 'Sfida',
  },
  levels: {
    easy: 'Facile',
    medium: 'Medio',
    hard: 'Avanzato',
  },
  duration: '{{minutes}} min',
  dailyIdea: 'Idea del giorno',
  collectionPalettes: {
    title: 'Palette dalla tua collezione',
    hint: 'Nuove ogni giorno',
  },
  favorite: 'Preferita',
  noFavorites: {
    title: 'Ancora nessuna idea preferita',
    message: 'Apri un’idea e tocca il cuore per tenerla qui.',
    browse: 'Sfoglia le idee',
  },
  setup: {
    title: 'Questi sono colori di esempio',
    message: 'Aggiungi i tuoi pennarelli per vedere ogni idea nei tuoi colori.',
  },
  steps: 'Passaggi',
  yourMarkers: 'I tuoi pennarelli',
  missingMarkers_one:
    'Per questa idea ti manca {{count, number}} pennarello. Sovrapponi strati asciutti per scurire.',
  missingMarkers_other:
    'Per questa idea ti mancano {{count, number}} pennarelli. Sovrapponi strati asciutti per scurire.',
  extraTools: {
    blender: 'Ti serve anche un blender incolore.',
    whitePen: 'Ti serve anche una penna gel bianca.',
    fineliner: 'Ti serve anche un fineliner resistente all’alcol.',
  },
  savePalette: 'Salva palette',
  openSavedPalette: 'Apri la palette salvata',
  openEasel: 'Apri sul cavalletto',
  startDiaryEntry: 'Inizia una voce del diario',
  notFound: {
    title: 'Idea non trovata',
    message: 'Questo link porta a un’idea che non è in questa versione dell’app.',
    openDailyIdea: 'Vedi l’idea di oggi',
  },
  widget: {
    openApp: 'Apri Nibwise',
    readFailed: 'Impossibile caricare i tuoi pennarelli.',
  },
};
