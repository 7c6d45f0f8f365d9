import type { importExport as english } from '../en/importExport';

export const importExport: typeof english = {
  title: 'Import und Export',
  reading: 'Deine Liste wird gelesen …',
  formats: {
    csv: 'CSV-Tabelle',
    text: 'Textliste',
  },
  import: {
    title: 'Importieren',
    chooseFile: 'Datei wählen',
    chooseFileHint: 'Eine CSV-Tabelle oder Textliste',
    paste: 'Liste einfügen',
    pasteHint: 'Codes oder Zellen, die du kopiert hast',
    note: 'Du siehst zuerst eine Vorschau. Ein Import entfernt nie einen Marker.',
  },
  help: {
    title: 'Mögliche Formate',
    csv: 'Ein Marker pro Zeile, darüber die Spaltennamen. Nur der Code ist nötig. Marke, Serie, Name, Hex, Füllstand und Nachfüllnotiz sind optional, in beliebiger Reihenfolge.',
    text: 'Eine Marke oder Serie, danach ihre Codes, getrennt durch Kommas, Leerzeichen oder neue Zeilen.',
  },
  export: {
    title: 'Exportieren',
    empty: 'Sobald du Marker hast, kannst du sie hier speichern oder teilen.',
    format: 'Format',
    hints: {
      csv: 'Für Tabellen, mit Füllständen und Nachfüllnotizen.',
      text: 'Für Nachrichten: Codes nach Serie, ohne Füllstände und Notizen.',
    },
    saveFile: 'Als Datei speichern',
    saved: 'Datei gespeichert',
    failed: 'Der Export ist fehlgeschlagen. Prüfe den freien Speicher und versuche es erneut.',
    tooLargeToCopy: 'Das ist zu viel für die Zwischenablage. Speichere es als Datei.',
  },
  preview: {
    title: 'Importvorschau',
    failureTitle: 'Es wurde nichts importiert',
    groups: {
      new: 'Neu',
      owned: 'Vorhanden',
      rejected: 'Abgelehnt',
    },
    emptyGroups: {
      new: 'Keine neuen Marker in dieser Liste.',
      owned: 'Du hast noch keinen dieser Marker.',
      rejected: 'Alle Zeilen wurden erkannt.',
    },
    unownedCount_one:
      '{{count, number}} Zeile wird ausgelassen, weil sie nicht als vorhanden markiert ist.',
    unownedCount_other:
      '{{count, number}} Zeilen werden ausgelassen, weil sie nicht als vorhanden markiert sind.',
    customMarker: 'Eigener Marker',
    changesTo: 'Ändert sich zu: {{values}}',
    line: 'Zeile {{lineNumber}}',
    addAsCustom: 'Als eigenen Marker anlegen',
    addAllAsCustom: '{{total, number}} als eigene Marker anlegen',
    confirm_one: '{{count, number}} importieren',
    confirm_other: '{{count, number}} importieren',
    noChanges: 'Nichts Neues',
    imported_one: '{{count, number}} Marker importiert',
    imported_other: '{{count, number}} Marker importiert',
    rejectedCount_one: '{{count, number}} Zeile abgelehnt',
    rejectedCount_other: '{{count, number}} Zeilen abgelehnt',
    confirmBoth: '{{newCount}} hinzufügen, {{updatedCount}} ändern',
    confirmUpdate_one: '{{count, number}} Marker ändern',
    confirmUpdate_other: '{{count, number}} Marker ändern',
    updated_one: '{{count, number}} Marker geändert',
    updated_other: '{{count, number}} Marker geändert',
  },
  choices: {
    choose: 'Wählen',
    brand: 'Welche Marke ist das?',
    brandHint: 'Für Codes ohne Marke',
    series: 'Serie von {{brand}}',
    seriesHint: 'Für Codes ohne Serie',
    oldCodes: 'Alte Ohuhu-Codes',
    oldCodesHint: 'Einige dieser Codes standen früher für eine andere Farbe',
  },
  failures: {
    empty:
      'Keine Marker-Codes gefunden. Kopiere zuerst eine Liste oder wähle eine Datei, die eine enthält.',
    tooLarge:
      'Diese Liste ist größer als {{megabytes}} MB. Teile sie auf und importiere die Teile.',
    tooManyRows:
      'Diese Liste hat mehr als {{rowLimit}} Zeilen. Teile sie auf und importiere die Teile.',
    notUtf8:
      'Diese Datei ist kein UTF-8-Text. Speichere die Tabelle als „CSV UTF-8“ und versuche es erneut.',
    unreadable:
      'Die Liste konnte nicht gelesen werden. Liegt sie in einer Cloud, lade sie zuerst herunter.',
    missingCodeColumn:
      'Keine Spalte heißt „Code“. Schreibe Spaltennamen wie Marke, Serie und Code über deine Marker.',
    invalidQuotes:
      'In Zeile {{lineNumber}} ist ein Anführungszeichen zu viel oder nicht geschlossen. Korrigiere es und versuche es erneut.',
    lineTooLong:
      'Zeile {{lineNumber}} ist länger als {{lengthLimit}} Zeichen. Teile sie auf und versuche es erneut.',
  },
  rejections: {
    missingCode: 'Diese Zeile hat keinen Marker-Code.',
    missingBrand: 'Die Marke fehlt. Wähle sie oben.',
    unknownBrand: 'Die Marke „{{value}}“ ist nicht im Katalog.',
    unknownSeries: 'Die Serie „{{value}}“ ist für diese Marke nicht im Katalog.',
    unknownCode: 'Der Code „{{value}}“ ist für diese Marke nicht im Katalog.',
    codeInOtherSeries: 'Der Katalog führt „{{value}}“ nur in einer anderen Serie dieser Marke.',
    unknownInkLevel: '„{{value}}“ ist kein Füllstand. Verwende Voll, Fast leer oder Eingetrocknet.',
    unknownOwnership: '„{{value}}“ sagt nicht, ob du ihn hast. Verwende eine Zahl, ja oder nein.',
    noteTooLong: 'Die Nachfüllnotiz ist länger als {{noteLimit}} Zeichen.',
    extraCells:
      'Diese Zeile hat mehr Zellen als Spaltennamen. Setze Text mit Komma oder Semikolon in Anführungszeichen.',
    invalidCustomMarker:
      'Ein eigener Marker braucht einen Hex-Wert, eine Marke mit bis zu {{brandLimit}} Zeichen und einen Code mit bis zu {{codeLimit}}. Der Name darf {{nameLimit}} haben.',
    conflictingDuplicate:
      'Eine frühere Zeile nennt diesen Marker mit anderen Werten. Die frühere gilt.',
  },
};
