import type { charts as english } from '../en/charts';

export const charts: typeof english = {
  title: 'Farbkarte',
  chartNumber: 'Karte {{number}}',
  pageNumber: 'Seite {{number}} von {{total, number}}',
  pageCount_one: '{{count, number}} Seite',
  pageCount_other: '{{count, number}} Seiten',
  preview: 'Seitenvorschau',
  previousPage: 'Vorherige Seite',
  nextPage: 'Nächste Seite',
  style: 'Art der Farbkarte',
  styles: {
    filled: 'Farbig',
    blank: 'Leer',
  },
  styleHints: {
    filled: 'Deine Sammlung auf einen Blick. Gedruckte Farben kommen echter Tinte nur nahe.',
    blank: 'Einseitig auf dein Zeichenpapier drucken, ausmalen und zum Messen fotografieren.',
  },
  scope: 'Enthaltene Marker',
  paperSize: 'Papierformat',
  paperSizes: {
    a4: 'A4',
    letter: 'US Letter',
  },
  print: 'Drucken',
  printFailed: 'Die Farbkarte konnte nicht gedruckt werden. Versuche es erneut.',
  openReader: 'Einlesen',
  empty: {
    title: 'Noch keine Farben zum Drucken',
    message: 'Füge deine Marker hinzu und drucke sie als Farbkarte, farbig oder leer zum Ausmalen.',
  },
  sheet: {
    footer: 'Nibwise · {{page}}',
    instruction:
      'Male jedes Feld aus, lass die Lücken weiß. Fotografiere die trockene Seite in Nibwise, mit allen vier Punkten im Bild.',
  },
  reader: {
    title: 'Farbkarte einlesen',
    printBlank: 'Leere Farbkarte drucken',
    printedCharts: 'Deine leeren Farbkarten',
    progress: '{{measured}} von {{total, number}} gemessen',
    noCharts: {
      title: 'Beginne mit einer leeren Farbkarte',
      message:
        'Drucke sie, male die Felder aus und fotografiere jede Seite. Nibwise nutzt dann deine echte Tinte statt der Herstellerfarben.',
    },
    intro: {
      title: 'Fotografiere eine ausgemalte Seite',
      message:
        'Lege sie flach in gleichmäßiges Tageslicht. Fotografiere formatfüllend und ohne Blitz, mit allen vier schwarzen Punkten im Bild.',
    },
  },
  align: {
    photoLabel: 'Foto der Seite mit vier Eckringen',
    confirm: 'Farben einlesen',
    titles: {
      offMarks: 'Ziehe jeden Ring auf einen schwarzen Punkt',
      unknownPage: 'Diese Seite wird nicht erkannt',
    },
    messages: {
      aligned:
        'Seite erkannt. Prüfe, ob das Raster auf den Feldern liegt, und verschiebe bei Bedarf einen Ring.',
      offMarks:
        'Nahe an einem Eckpunkt rastet der Ring ein. Falls nicht, fotografiere näher und schärfer.',
      unknownPage:
        'Prüfe, ob die Ringe auf den Eckpunkten liegen, oder fotografiere die flache Seite näher. Eine Karte von einem anderen Gerät braucht dessen Sicherung.',
    },
  },
  review: {
    legend: 'Links die bisherige Farbe, rechts deine Tinte.',
    nothingRead: 'Keine Farbe erkannt',
    skipped_one: '{{count, number}} Feld übersprungen: {{codes}}',
    skipped_other: '{{count, number}} Felder übersprungen: {{codes}}',
    skipReasons: {
      empty: 'Nicht ausgemalt oder zu blass, um sich vom Papier abzuheben.',
      clipped:
        'Dort ist das Papier überbelichtet. Mach ein dunkleres Foto, ohne Blitz und Scanfilter.',
      tooDark: 'Dort ist das Papier zu dunkel. Fotografiere bei mehr Licht.',
      uneven:
        'Dort liegt ein Schatten oder Tinte auf dem Papier. Fotografiere bei gleichmäßigem Licht.',
    },
    largeChanges_one: '{{count, number}} große Abweichung',
    largeChanges_other: '{{count, number}} große Abweichungen',
    largeChangeHint:
      'War es der richtige Marker? Eine große Abweichung wird nur mit Haken gespeichert.',
    adjust: 'Foto',
    save_one: '{{count, number}} Farbe speichern',
    save_other: '{{count, number}} Farben speichern',
    reading: 'Farben werden gelesen …',
  },
};
