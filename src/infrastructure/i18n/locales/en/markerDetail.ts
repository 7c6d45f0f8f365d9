export const markerDetail = {
  inCollection: 'In my collection',
  copyHex: 'Copy {{hex}}',
  refillNote: 'Refill note',
  noteLabel: 'Note',
  noteHint: 'When you refilled it, or what to buy for it.',
  swatchPhoto: 'Swatch photo',
  swatchPhotoOf: 'Your swatch of {{code}}',
  shades: {
    title: 'Light and shadow',
    lighter: 'Lighter',
    darker: 'Darker',
    current: 'This marker',
    none: 'None',
  },
  blend: {
    title: 'Blend',
    change: 'Change marker',
    pickerTitle: 'Blend {{code}} with',
    result: 'With {{marker}}: about {{hex}}. Test it on scrap paper.',
    empty: 'Add your other markers to preview how they mix with this one.',
  },
  alternatives: 'Closest alternatives',
  onlyMine: 'Only mine',
  equivalents: 'In other brands',
  notes: {
    blender:
      'A blender has no colour. It softens edges and lifts ink, so it is left out of colour matching.',
    fluorescent: 'Fluorescent ink is brighter on paper than any screen can show.',
    metallic: 'A screen shows only the base colour of metallic ink, not its shine.',
    unknown:
      'This marker is not in this version’s catalogue. Everything you recorded for it is kept.',
  },
  startPalette: 'Start a palette',
};
