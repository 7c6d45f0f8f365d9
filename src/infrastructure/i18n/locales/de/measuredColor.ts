import type { measuredColor as english } from '../en/measuredColor';

export const measuredColor: typeof english = {
  title: '{{code}} messen',
  offer: {
    title: 'Echte Farbe messen',
    withPhoto: 'Zweimal aufs Foto deiner Farbprobe tippen',
    withoutPhoto: 'Farbprobe fotografieren für genauere Treffer',
  },
  intro: {
    title: 'Fotografiere deine Farbprobe',
    message:
      'Male eine Fläche auf weißes Papier und lass sie trocknen. Fotografiere sie bei Tageslicht, mit etwas freiem Papier daneben.',
    wholeChart: 'Ganze Farbkarte messen',
  },
  newPhoto: 'Neues Foto',
  paper: {
    title: 'Schritt 1 von 2: Papier antippen',
    message: 'Wähle freies Papier direkt neben der Farbprobe.',
    redo: 'Papier neu wählen',
  },
  ink: {
    title: 'Schritt 2 von 2: Tinte antippen',
    message: 'Wähle eine gleichmäßige Stelle, nicht am Rand.',
  },
  empty: {
    title: 'Das sieht nach freiem Papier aus',
    message: 'Tippe auf die Tinte. Hast du zuerst die Tinte getroffen, wähle das Papier neu.',
  },
  largeChange: {
    title: 'Große Abweichung',
    message: 'Prüfe, ob es die richtige Farbprobe ist und du zuerst freies Papier angetippt hast.',
  },
  entered: 'Eingegeben',
  difference: 'Abweichung: {{deltaE}}',
  saveHint: 'Nach dem Speichern gilt überall deine gemessene Farbe.',
  save: 'Gemessene Farbe speichern',
  saved_one: '{{count, number}} gemessene Farbe gespeichert',
  saved_other: '{{count, number}} gemessene Farben gespeichert',
  inUse: 'Deine gemessene Farbe gilt überall',
  measureAgain: 'Neu messen',
  removed: 'Gemessene Farbe entfernt',
};
