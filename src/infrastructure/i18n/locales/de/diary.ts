import type { diary as english } from '../en/diary';

export const diary: typeof english = {
  newEntry: 'Neuer Eintrag',
  markersUsed: 'Verwendete Marker',
  notes: 'Notizen',
  empty: {
    title: 'Beginne dein Zeichentagebuch',
    message:
      'Halte jedes Werk mit Foto und den verwendeten Markern fest. So findest du die Farben jederzeit wieder.',
  },
  placeholder: {
    title: 'Deine Werke aus der Nähe',
    message: 'Wähle einen Eintrag, um Fotos, Marker und Notizen zu sehen.',
  },
  entry: {
    title: 'Tagebucheintrag',
    delete: 'Eintrag löschen',
    deleted: 'Eintrag gelöscht',
    missingTitle: 'Eintrag nicht gefunden',
    missingMessage: 'Dieser Eintrag ist nicht mehr in deinem Tagebuch.',
  },
  editor: {
    editTitle: 'Eintrag bearbeiten',
    title: 'Titel',
    titlePlaceholder: 'Was hast du gezeichnet?',
    titleRequired: 'Gib deinem Werk einen Titel',
    notesPlaceholder: 'Papier, was gut lief, Ideen fürs nächste Mal',
    saved: 'Im Tagebuch gespeichert',
  },
  date: {
    label: 'Datum',
    today: 'Heute',
    previousMonth: 'Vorheriger Monat',
    nextMonth: 'Nächster Monat',
  },
  hours: {
    label: 'Dauer in Stunden',
    value: '{{hours}} Std.',
    hint: 'Optional. Anderthalb Stunden sind {{example}}.',
    malformed: 'Gib eine Zahl wie 2 oder {{example}} mit höchstens zwei Nachkommastellen ein',
    tooLarge: 'Gib höchstens {{limit}} Stunden ein',
  },
  rating: {
    label: 'Deine Bewertung',
    value: '{{rating}} von 5 Sternen',
    clear: 'Bewertung entfernen',
  },
  photos: {
    label: 'Fotos',
    add: 'Foto hinzufügen',
    position: 'Foto {{number}} von {{total, number}}',
    cover: 'Titelbild',
    setCover: 'Als Titelbild verwenden',
    privacy: 'Deine Fotos bleiben auf deinem Gerät',
    limit: 'Ein Eintrag fasst bis zu {{limit}} Fotos. Entferne eins, um ein neues hinzuzufügen.',
    openHint: 'Öffnet das Foto im Vollbild',
    previous: 'Vorheriges Foto',
    next: 'Nächstes Foto',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    missingMessage:
      'Die Datei ließ sich nicht lesen. Bearbeite den Eintrag, um das Foto neu hinzuzufügen.',
  },
  palettes: {
    open: 'Aus Palette',
    emptyTitle: 'Noch keine Paletten gespeichert',
    emptyMessage: 'Speichere eine im Tab „Paletten“ und übernimm hier alle ihre Marker auf einmal.',
    backToEntry: 'Zurück zum Eintrag',
  },
  metrics: {
    artworkCount: 'Werke',
    hours: 'Stunden',
    averageRating: 'Ø Bewertung',
  },
  statistics: {
    title: 'Statistik',
    byMonth: 'Nach Monat',
    earlier: 'Frühere Monate',
    later: 'Spätere Monate',
    mostUsed: 'Meistgenutzte Marker',
    neverUsed: 'Noch nie benutzt',
    artworkCount_one: '{{count, number}} Werk',
    artworkCount_other: '{{count, number}} Werke',
    noneUsed: 'Notiere die Marker in deinen Einträgen, dann siehst du hier deine Favoriten.',
    allUsed: 'Du hast jeden deiner Marker schon benutzt.',
    noneOwned: 'Füge deine Marker hinzu, um zu sehen, welche du noch nicht ausprobiert hast.',
  },
};
