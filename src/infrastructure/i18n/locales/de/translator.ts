import type { translator as english } from '../en/translator';

export const translator: typeof english = {
  title: 'Rezept-Übersetzer',
  source: {
    any: 'Beliebige Marke',
    brand: 'Von {{brand}}',
    detect: 'Am Text erkennen',
  },
  target: {
    title: 'Übersetzen in',
    any: 'In meine Marker',
    brand: 'In meine {{brand}}',
    all: 'Alle meine Marker',
  },
  input: {
    label: 'Rezepttext',
    placeholder: 'Tutorial einfügen oder Codes wie E11, E13, E15 eingeben',
    edit: 'Rezepttext bearbeiten',
    clear: 'Text löschen',
    cleared: 'Text gelöscht',
    nothingToPaste: 'Nichts zum Einfügen. Kopiere zuerst ein Rezept.',
  },
  intro: {
    title: 'Folge jedem Tutorial',
    message:
      'Füge es so ein, wie es ist. Nibwise findet die Codes und wählt für jeden Schritt deinen ähnlichsten Marker.',
    tryExample: 'Beispiel ausprobieren',
    example: 'Haut: E11, E13 und E15\nSchal: B02 / B05 / B18',
  },
  noMarkers: {
    title: 'Keine Marker zum Übersetzen',
    message: 'Füge deine Marker hinzu, um jedem Tutorial mit deinen eigenen Farben zu folgen.',
  },
  noCodes: {
    title: 'Noch keine Marker gefunden',
    message: 'Gib Codes oder Farbnamen ein oder wähle oben eine andere Marke.',
  },
  reading: 'Rezept wird gelesen …',
  tooLong: 'Der Text ist länger als {{limit}} Zeichen. Füge nur den Teil mit dem Rezept ein.',
  tooManyMarkers: 'Das Rezept hat mehr als {{limit}} Marker. Übersetze es in Teilen.',
  ambiguous: {
    title: 'Für welche Marke ist das Rezept?',
    message: 'Es passt zu mehreren Marken mit verschiedenen Farben.',
  },
  numbering: {
    title: 'Alte oder aktuelle Ohuhu-Codes?',
    message: 'Ohuhus neue Nummerierung hat die Farbe von {{codes}} geändert.',
    current: 'Aktuelle Codes',
    old: 'Alte Codes',
  },
  unknown: {
    title_one: '{{count, number}} Code nicht erkannt',
    title_other: '{{count, number}} Codes nicht erkannt',
    message: 'Tippe auf einen Code und wähle den gemeinten Marker.',
    question: 'Welcher Marker ist {{code}}?',
    search: 'Im Katalog suchen',
  },
  missing: {
    title: 'Fehlt',
    noMatch: 'Kein ähnlicher Marker übrig',
    noBlender: 'Du hast keinen nutzbaren Blender',
    suggestion: 'Würde passen',
  },
  warnings: {
    lighter: '{{code}} ist heller als {{otherCode}}, dieser Schritt sollte aber dunkler sein.',
    darker: '{{code}} ist dunkler als {{otherCode}}, dieser Schritt sollte aber heller sein.',
    duplicate: '{{code}} wird schon für {{otherSourceCode}} verwendet.',
  },
  replaceHint: 'Tippe auf einen Schritt, um den Marker zu tauschen.',
  replaceTitle: 'Dein Marker für {{brand}} {{code}}',
  saveAsRecipe: 'Speichern',
  saved: {
    matched: '{{marker}} für {{source}}',
    missing: 'Noch kein Marker für {{source}}',
    original: 'Originalrezept',
  },
  resetReplacements: 'Zurück zu den besten Treffern',
};
