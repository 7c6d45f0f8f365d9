import type { customMarkers as english } from '../en/customMarkers';

export const customMarkers: typeof english = {
  newTitle: 'Neuer eigener Marker',
  editTitle: 'Eigenen Marker bearbeiten',
  preview: 'Vorschau: {{color}}',
  noColor: 'Noch keine Farbe',
  brandHint: 'Beliebige Marke, ob im Katalog oder nicht',
  code: 'Code',
  codeHint: 'Wie auf der Kappe aufgedruckt',
  name: 'Name',
  nameHint: 'Optional',
  hex: 'Farbe (Hex)',
  hexHint: 'Eintippen oder aus einem Foto deiner Farbprobe wählen',
  saveAndNext: 'Speichern + neu',
  saved: '{{code}} gespeichert',
  deleted: '{{code}} gelöscht',
  removedButInUse:
    '{{code}} entfernt. Deine Paletten, Rezepte und dein Tagebuch behalten die Farbe.',
  inUse: 'Um {{code}} zu löschen, entferne ihn zuerst aus Paletten, Rezepten und Tagebuch.',
  photo: {
    pick: 'Aus einem Foto wählen',
    hint: 'Tippe im Foto auf deine Farbprobe. Korrigiere vorher das Licht, dann stimmt die Farbe besser.',
    use: 'Übernehmen',
  },
  errors: {
    missingBrand: 'Gib die Marke ein',
    missingCode: 'Gib den Code ein',
    invalidHex: 'Gib einen Hex-Wert wie #3A7BD5 ein oder wähle aus einem Foto',
    duplicateCustom: 'Du hast {{brand}} {{code}} schon angelegt. Nimm einen anderen Code.',
    duplicateBundled: '{{brand}} {{code}} ist schon im Katalog. Du findest ihn im Tab „Farben“.',
  },
};
