import type { ideas as english } from '../en/ideas';

export const ideas: typeof english = {
  viewLabel: 'Ansicht',
  views: {
    ideas: 'Ideen',
    diary: 'Tagebuch',
  },
  categories: {
    all: 'Alle',
    technique: 'Techniken',
    challenge: 'Challenges',
    palettes: 'Paletten',
    favorites: 'Favoriten',
  },
  kinds: {
    technique: 'Technik',
    challenge: 'Challenge',
  },
  levels: {
    easy: 'Leicht',
    medium: 'Mittel',
    hard: 'Schwer',
  },
  duration: '{{minutes}} Min.',
  dailyIdea: 'Idee des Tages',
  collectionPalettes: {
    title: 'Paletten für dich',
    hint: 'Jeden Tag neu',
  },
  favorite: 'Favorit',
  noFavorites: {
    title: 'Noch keine Favoriten',
    message: 'Öffne eine Idee und tippe auf das Herz, um sie hier zu sammeln.',
    browse: 'Ideen ansehen',
  },
  setup: {
    title: 'Das sind Beispielfarben',
    message: 'Füge deine Marker hinzu, um jede Idee in deinen Farben zu sehen.',
  },
  steps: 'Schritte',
  yourMarkers: 'Deine Marker',
  missingMarkers_one:
    'Für diese Idee fehlt dir {{count, number}} Marker. Mit mehreren trockenen Schichten bekommst du dunklere Töne.',
  missingMarkers_other:
    'Für diese Idee fehlen dir {{count, number}} Marker. Mit mehreren trockenen Schichten bekommst du dunklere Töne.',
  extraTools: {
    blender: 'Du brauchst außerdem einen farblosen Blender.',
    whitePen: 'Du brauchst außerdem einen weißen Gelstift.',
    fineliner: 'Du brauchst außerdem einen alkoholfesten Fineliner.',
  },
  savePalette: 'Palette speichern',
  openSavedPalette: 'Gespeicherte Palette öffnen',
  openEasel: 'Auf der Staffelei öffnen',
  startDiaryEntry: 'Tagebucheintrag beginnen',
  notFound: {
    title: 'Idee nicht gefunden',
    message: 'Dieser Link führt zu einer Idee, die es in dieser Version der App nicht gibt.',
    openDailyIdea: 'Heutige Idee ansehen',
  },
  widget: {
    openApp: 'Nibwise öffnen',
    readFailed: 'Deine Marker konnten nicht geladen werden.',
  },
};
