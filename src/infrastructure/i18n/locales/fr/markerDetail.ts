import type { markerDetail as english } from '../en/markerDetail';

export const markerDetail: typeof english = {
  inCollection: 'Dans ma collection',
  copyHex: 'Copier {{hex}}',
  refillNote: 'Note de recharge',
  noteLabel: 'Note',
  noteHint: 'La date de la recharge, ou ce qu’il faut racheter.',
  swatchPhoto: 'Photo d’échantillon',
  swatchPhotoOf: 'Votre échantillon de {{code}}',
  shades: {
    title: 'Ombre et lumière',
    lighter: 'Plus clair',
    darker: 'Plus foncé',
    current: 'Ce marqueur',
    none: 'Aucun',
  },
  blend: {
    title: 'Mélange',
    change: 'Changer de marqueur',
    pickerTitle: 'Mélanger {{code}} avec',
    result: 'Avec {{marker}} : environ {{hex}}. Testez sur un brouillon.',
    empty: 'Ajoutez vos autres marqueurs pour voir leur mélange avec celui-ci.',
  },
  alternatives: 'Alternatives les plus proches',
  onlyMine: 'Les miens',
  equivalents: 'Dans les autres marques',
  notes: {
    blender:
      'Un blender n’a pas de couleur. Il adoucit les bords et éclaircit l’encre ; il n’entre donc pas dans les comparaisons.',
    fluorescent: 'L’encre fluo est plus vive sur papier que sur n’importe quel écran.',
    metallic: 'L’écran ne montre que la couleur de base de l’encre métallisée, pas son éclat.',
    unknown:
      'Ce marqueur ne figure pas dans le catalogue de cette version. Tout ce que vous avez noté est conservé.',
  },
  startPalette: 'Créer une palette',
};
