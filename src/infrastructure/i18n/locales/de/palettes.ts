import type { palettes as english } from '../en/palettes';

export const palettes: typeof english = {
  saved: '„{{name}}“ unter Paletten gespeichert',
  deleted: '„{{name}}“ gelöscht',
  save: 'Palette speichern',
  rename: 'Umbenennen',
  duplicate: 'Duplizieren',
  shareAsText: 'Als Text teilen',
  copyAsText: 'Als Text kopieren',
  minMarkerCount:
    'Paletten entstehen aus deinen eigenen Markern. Du brauchst mindestens {{limit}} Farben mit Tinte.',
  sources: {
    scheme: 'Schema',
    scene: 'Szene',
    photo: 'Foto',
    import: 'Importiert',
    ai: 'KI-Vorschlag',
    idea: 'Idee',
  },
  schemes: {
    complementary: {
      name: 'Komplementär',
      description: 'Gegenfarben für den stärksten Kontrast',
    },
    analogous: {
      name: 'Analog',
      description: 'Nachbarfarben, leicht zu verblenden',
    },
    triad: {
      name: 'Triade',
      description: 'Drei Farbtöne, lebhaft und ausgewogen',
    },
    split: {
      name: 'Teilkomplementär',
      description: 'Die Nachbarn der Gegenfarbe, ein sanfterer Kontrast',
    },
    tetrad: {
      name: 'Tetrade',
      description: 'Zwei Paare von Gegenfarben, reich und bunt',
    },
    monochrome: {
      name: 'Monochrom',
      description: 'Ein Farbton von hell bis dunkel',
    },
  },
  name: {
    label: 'Name',
    hint: 'Erscheint in deiner Liste und beim Teilen',
    required: 'Gib einen Namen ein',
    untitled: 'Neue Palette',
    photo: 'Fotopalette',
    copySuffix: '(Kopie)',
  },
  list: {
    title: 'Deine Paletten',
    searchPlaceholder: 'Name oder Marker-Code',
    noResults: 'Keine Palette hat diesen Namen oder Marker-Code.',
    unavailableCount_one: '{{count, number}} fehlt oder ist eingetrocknet',
    unavailableCount_other: '{{count, number}} fehlen oder sind eingetrocknet',
    empty: {
      title: 'Noch keine Paletten',
      message:
        'Beginne mit einem Farbschema, einer Szene oder einem Foto. Jede Farbe ist einer deiner Marker.',
      action: 'Szenen ansehen',
    },
    noSelection: {
      title: 'Wähle eine Palette',
      message: 'Bearbeite sie hier, prüfe sie in Grau oder stelle sie auf die Staffelei.',
    },
  },
  draft: {
    status: 'Ungespeicherter Entwurf',
    title: 'Entwurf fortsetzen?',
    message: '„{{name}}“ hat Änderungen, die du nicht gespeichert hast.',
    continue: 'Fortsetzen',
  },
  picker: {
    title: 'Farbschema',
    base: 'Basismarker',
    change: 'Ändern',
    changeBase: 'Basismarker ändern',
    schemes: 'Mit deinen Markern',
  },
  photo: {
    title: 'Palette aus einem Foto',
    transparent: 'Dieses Bild ist transparent und hat keine Farben. Versuche ein anderes.',
  },
  editor: {
    regenerate: 'Variieren',
    undo: 'Letzte Änderung rückgängig machen',
    shareOrRename: 'Teilen oder umbenennen',
    base: 'Basis',
    lock: '{{code}} sperren',
    add: 'Farbe hinzufügen',
    full: 'Eine Palette fasst bis zu {{limit}} Farben',
    replace: 'Ersetzen',
    replaceMarker: '{{code}} ersetzen',
    useMarker: '{{code}} nehmen',
    moveUp: 'Nach oben',
    moveDown: 'Nach unten',
    markerDetails: 'Markerdetails',
    remove: 'Aus der Palette entfernen',
    colorCount: 'Anzahl der Farben',
    relatedScenes: 'Ähnliche Szenen',
    greyView: 'Grau',
    similarTo: 'Kaum von {{codes}} zu unterscheiden',
  },
  notes: {
    tooFewMarkers: 'Füge Marker hinzu, um Paletten zu erstellen',
    allLocked: 'Alle Farben sind gesperrt. Entsperre eine, um zu variieren.',
    noAlternative: 'Du hast keinen weiteren passenden Marker, daher gibt es nichts zu variieren.',
    greyBase: 'Grau hat keinen Farbton, daher ergibt jedes Schema hellere und dunklere Grautöne.',
  },
  vision: {
    chip: 'Farbsehen',
    title: 'Farbsehen',
    normal: {
      name: 'Normales Sehen',
      description: 'Keine Simulation',
    },
    protanopia: {
      name: 'Protanopie',
      description: 'Rotblindheit',
    },
    deuteranopia: {
      name: 'Deuteranopie',
      description: 'Grünblindheit',
    },
    tritanopia: {
      name: 'Tritanopie',
      description: 'Blaublindheit',
    },
    achromatopsia: {
      name: 'Achromatopsie',
      description: 'Kein Farbsehen',
    },
  },
  import: {
    title: 'Palette importieren',
    action: 'Importieren',
    label: 'Palettentext',
    hint: 'Du kannst die ganze Nachricht einfügen',
    emptyClipboard: 'In der Zwischenablage ist kein Text',
    fallback: 'Ersatz für {{code}} (unbekannt)',
    empty: {
      title: 'Hast du eine Palette bekommen?',
      message: 'Füge den Text ein und sieh vor dem Speichern, welche ihrer Marker du hast.',
    },
    errors: {
      textTooLong: 'Der Text ist zu lang. Verwende höchstens {{textLimit}} Zeichen.',
      missingHeader:
        'Keine Palette gefunden. Füge auch die Zeile ein, die mit „PALETTE v1|“ beginnt.',
      multipleHeaders: 'Der Text enthält mehrere Paletten. Füge sie einzeln ein.',
      newerVersion:
        'Diese Palette stammt aus einer neueren Version von Nibwise. Aktualisiere die App, um sie zu importieren.',
      nameTooLong: 'Der Name der Palette ist zu lang. Kürze ihn auf {{nameLimit}} Zeichen.',
      noColors:
        'Keine Farben gefunden. Jede braucht eine eigene Zeile der Form marke-serie:CODE|#RRGGBB.',
    },
    skipped: {
      malformed_one: '{{count, number}} unlesbare Zeile übersprungen.',
      malformed_other: '{{count, number}} unlesbare Zeilen übersprungen.',
      duplicate_one: '{{count, number}} doppelte Farbe übersprungen.',
      duplicate_other: '{{count, number}} doppelte Farben übersprungen.',
      overLimit_one: '{{count, number}} Farbe über dem Limit von {{limit}} übersprungen.',
      overLimit_other: '{{count, number}} Farben über dem Limit von {{limit}} übersprungen.',
      unmatched_one:
        '{{count, number}} unbekannter Code übersprungen: Du hast keinen Marker mehr als Ersatz.',
      unmatched_other:
        '{{count, number}} unbekannte Codes übersprungen: Du hast keine Marker mehr als Ersatz.',
    },
  },
  missing: {
    title: 'Diese Palette wurde gelöscht',
    message: 'Sie gehört nicht mehr zu deinen gespeicherten Paletten.',
  },
};
