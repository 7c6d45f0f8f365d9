import type { customMarkers as english } from '../en/customMarkers';

export const customMarkers: typeof english = {
  newTitle: 'Nouveau marqueur perso',
  editTitle: 'Modifier le marqueur perso',
  preview: 'Aperçu : {{color}}',
  noColor: 'Pas encore de couleur',
  brandHint: 'Toute marque, au catalogue ou non',
  code: 'Code',
  codeHint: 'Tel qu’il figure sur le capuchon',
  name: 'Nom',
  nameHint: 'Facultatif',
  hex: 'Couleur (hex)',
  hexHint: 'Saisissez-la ou prélevez-la sur une photo de votre échantillon',
  saveAndNext: 'Valider et suivant',
  saved: '{{code}} enregistré',
  deleted: '{{code}} supprimé',
  removedButInUse:
    '{{code}} retiré. Vos palettes, vos recettes et votre journal gardent sa couleur.',
  inUse:
    'Pour supprimer {{code}}, retirez-le d’abord de vos palettes, de vos recettes et de votre journal.',
  photo: {
    pick: 'Prélever sur une photo',
    hint: 'Touchez votre échantillon sur la photo. Pour une couleur plus fidèle, corrigez d’abord la lumière.',
    use: 'Utiliser',
  },
  errors: {
    missingBrand: 'Saisissez la marque',
    missingCode: 'Saisissez le code',
    invalidHex: 'Saisissez une valeur hex comme #3A7BD5 ou prélevez-la sur une photo',
    duplicateCustom: 'Vous avez déjà ajouté {{brand}} {{code}}. Utilisez un autre code.',
    duplicateBundled: '{{brand}} {{code}} est déjà au catalogue. Cherchez-le dans Couleurs.',
  },
};
