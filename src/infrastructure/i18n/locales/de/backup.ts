import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Sicherung',
  zip: 'Als Zip-Datei sichern',
  lastBackup: 'Letzte Sicherung: {{date}}',
  noBackup: 'Noch keine Sicherung',
  reminders: {
    missing:
      'Deine Arbeit liegt nur auf diesem Gerät. In dessen Cloud-Sicherung ist Nibwise nicht enthalten.',
    outdated:
      'Deine letzte Sicherung ist mindestens einen Monat alt. Erstelle eine neue, damit nichts verloren geht.',
  },
  ready: 'Wohin mit der Sicherung?',
  saveFile: 'In einem Ordner speichern',
  saved: 'Sicherung gespeichert',
  shareUnconfirmed:
    'Prüfe, ob die Datei angekommen ist. Das Datum ändert sich nur beim Speichern in einem Ordner.',
  unreadablePhotos: {
    title_one: '{{count, number}} Foto ist nicht lesbar',
    title_other: '{{count, number}} Fotos sind nicht lesbar',
    message: 'Alles andere ist in der Sicherung enthalten.',
    confirm: 'Fortfahren',
  },
  copyText: 'Als Text kopieren',
  copyTextHint: 'Alles außer Fotos',
  restore: 'Sicherung wiederherstellen',
  fromZip: 'Zip-Datei auswählen',
  fromText: 'Kopierten Text einfügen',
  restored: 'Sicherung wiederhergestellt',
  confirm: {
    title: 'Sicherung vom {{date}}',
    message:
      'Die Wiederherstellung ersetzt alles in Nibwise auf diesem Gerät, auch die Einstellungen. Das lässt sich nicht rückgängig machen.',
    lostPhotos_one:
      '{{count, number}} Foto auf diesem Gerät gehört nicht zu dieser Sicherung und geht verloren.',
    lostPhotos_other:
      '{{count, number}} Fotos auf diesem Gerät gehören nicht zu dieser Sicherung und gehen verloren.',
    before: 'Jetzt',
    after: 'Danach',
    row: '{{label}}: jetzt {{currentCount}}, danach {{restoredCount}}',
    replace: 'Daten ersetzen',
  },
  contents: {
    settings: 'Einstellungen',
    ownedMarkers: 'Marker',
    customMarkers: 'Eigene Marker',
    measuredColors: 'Gemessene Farben',
    palettes: 'Paletten',
    paletteDrafts: 'Palettenentwurf',
    recipes: 'Rezepte',
    diaryEntries: 'Tagebucheinträge',
    favoriteIdeas: 'Lieblingsideen',
    wishlistItems: 'Wunschliste',
    printedCharts: 'Leere Farbkarten',
    photos: 'Fotos',
  },
  progress: {
    backup: 'Sicherung wird erstellt …',
    open: 'Sicherung wird geprüft …',
    restore: 'Wird wiederhergestellt …',
    erase: 'Wird gelöscht …',
  },
  failed: {
    backup: 'Es wurde keine Sicherung erstellt',
    open: 'Diese Sicherung ist nicht nutzbar. Es wurde nichts geändert.',
    restore: 'Wiederherstellung fehlgeschlagen. Es wurde nichts geändert.',
    erase: 'Es konnte nicht alles gelöscht werden. Versuche es erneut.',
  },
  errors: {
    unreadableArchive:
      'Diese Datei ist kein vollständiges Zip. Vielleicht wurde sie abgeschnitten; kopiere oder lade sie erneut.',
    notBackup: 'Das ist keine Nibwise-Sicherung.',
    invalidJson:
      'Die Daten der Sicherung sind abgeschnitten oder beschädigt. Falls du sie eingefügt hast, kopiere den ganzen Text erneut.',
    invalidRecord: 'Ein Teil dieser Sicherung fehlt oder wurde verändert. Versuche eine andere.',
    newerVersion:
      'Diese Sicherung stammt aus einer neueren Version von Nibwise. Aktualisiere die App, um sie wiederherzustellen.',
    unsafePath:
      'Diese Sicherung verweist auf eine Datei außerhalb ihres Fotoordners und wird deshalb nicht geöffnet.',
    archiveTooLarge: 'Eine Sicherung darf höchstens 4 GB umfassen.',
    tooManyEntries: 'Eine Sicherung darf höchstens 20.000 Dateien enthalten.',
    documentTooLarge: 'Eine Sicherung darf ohne Fotos höchstens 20 MB Daten enthalten.',
    insufficientSpace:
      'Auf diesem Gerät ist nicht genug Speicher frei. Gib Speicher frei und versuche es erneut.',
    clipboardTooSmall:
      'Deine Daten sind zu groß für die Zwischenablage. Sichere sie als Zip-Datei.',
    unexpected:
      'Eine Datei konnte nicht gelesen oder geschrieben werden. Prüfe den freien Speicher und versuche es erneut.',
  },
  erase: {
    row: 'Alle Daten löschen',
    title: 'Alle Daten löschen?',
    message:
      'Marker, Paletten, Rezepte, Tagebuch, Fotos, Einstellungen und KI-Schlüssel werden endgültig von diesem Gerät gelöscht. Anderswo gespeicherte Sicherungen bleiben erhalten.',
    confirm: 'Alles löschen',
  },
  damaged: {
    title: 'Einige Daten sind nicht lesbar',
    message:
      'Betroffen: {{contents}}. Alles andere ist da, und die beschädigten Daten bleiben erhalten. In den Einstellungen kannst du eine Sicherung wiederherstellen.',
    acknowledge: 'Verstanden',
  },
};
