import type { markerDetail as english } from '../en/markerDetail';

export const markerDetail: typeof english = {
  inCollection: 'In meiner Sammlung',
  copyHex: '{{hex}} kopieren',
  refillNote: 'Nachfüllnotiz',
  noteLabel: 'Notiz',
  noteHint: 'Wann du ihn nachgefüllt hast oder was du dafür brauchst.',
  swatchPhoto: 'Farbprobe',
  swatchPhotoOf: 'Deine Farbprobe von {{code}}',
  shades: {
    title: 'Licht und Schatten',
    lighter: 'Heller',
    darker: 'Dunkler',
    current: 'Dieser Marker',
    none: 'Keiner',
  },
  blend: {
    title: 'Mischung',
    change: 'Marker wechseln',
    pickerTitle: '{{code}} mischen mit',
    result: 'Mit {{marker}}: etwa {{hex}}. Teste es auf Schmierpapier.',
    empty: 'Füge deine anderen Marker hinzu, um Mischungen mit diesem zu sehen.',
  },
  alternatives: 'Ähnlichste Alternativen',
  onlyMine: 'Nur meine',
  equivalents: 'Bei anderen Marken',
  notes: {
    blender:
      'Ein Blender hat keine Farbe. Er macht Kanten weicher und hellt Tinte auf, deshalb zählt er beim Farbabgleich nicht mit.',
    fluorescent: 'Neontinte leuchtet auf Papier stärker, als ein Bildschirm zeigen kann.',
    metallic: 'Der Bildschirm zeigt nur die Grundfarbe von Metallictinte, nicht ihren Glanz.',
    unknown:
      'Dieser Marker ist nicht im Katalog dieser Version. Alles, was du dazu erfasst hast, bleibt erhalten.',
  },
  startPalette: 'Palette erstellen',
};
