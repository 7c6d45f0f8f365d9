import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  takePhoto: 'Foto aufnehmen',
  choosePhoto: 'Foto auswählen',
  removePhoto: 'Foto entfernen',
  saved: 'Foto gespeichert',
  removed: 'Foto entfernt',
  missing: 'Dieses Foto fehlt',
  reading: 'Foto wird gelesen …',
  notSaved: 'Das Foto bleibt auf dem Gerät und wird nicht gespeichert',
  errors: {
    cameraUnavailable: 'Keine Kamera verfügbar. Wähle stattdessen ein Foto aus.',
    unreadable: 'Dieses Foto konnte nicht gelesen werden. Versuche ein anderes.',
    failed: 'Das Foto konnte nicht verarbeitet werden. Gib Speicher frei und versuche es erneut.',
  },
  permission: {
    title: 'Kamerazugriff ist aus',
    message:
      'Nibwise braucht die Kamera, um Farben zu fotografieren. Fotos verlassen dein Gerät nie. Erlaube den Zugriff in den Einstellungen oder wähle ein vorhandenes Foto.',
    openSettings: 'Einstellungen öffnen',
  },
  sampler: {
    label: 'Foto zum Auswählen einer Farbe',
    move: {
      left: 'Nach links',
      right: 'Nach rechts',
      up: 'Nach oben',
      down: 'Nach unten',
    },
  },
  lighting: {
    fix: 'Licht korrigieren',
    fixed: 'Licht korrigiert',
    skip: 'Licht so lassen',
    instruction: 'Tippe im Foto auf weißes Papier',
    clipped:
      'Diese Stelle ist überbelichtet. Tippe auf Papier ohne Glanz oder mach ein dunkleres Foto.',
    tooDark: 'Diese Stelle ist zu dunkel für weißes Papier. Tippe auf eine hellere.',
  },
};
