import type { buyCheck as english } from '../en/buyCheck';

export const buyCheck: typeof english = {
  title: 'Avant d’acheter',
  placeholder: 'Code ou nom du marqueur',
  intro: {
    title: 'Ai-je déjà cette couleur ?',
    message:
      'Saisissez le code du capuchon ou photographiez un échantillon pour le comparer à tous vos marqueurs.',
  },
  scan: 'Scanner un échantillon',
  typeCode: 'Saisir un code',
  tapHint: {
    title: 'Touchez l’échantillon sur la photo',
    message:
      'L’éclairage des magasins fausse les couleurs. S’il y a du papier blanc sur la photo, corrigez d’abord la lumière.',
  },
  whichBrand: 'De quelle marque s’agit-il ?',
  whichMarker: 'De quel marqueur s’agit-il ?',
  unknownCode:
    'Aucun marqueur du catalogue ne porte ce code ou ce nom. Vérifiez le capuchon ou scannez un échantillon.',
  inShop: 'En magasin',
  inPhoto: 'Sur la photo',
  yours: 'Le vôtre',
  verdicts: {
    new: 'Vous ne l’avez pas encore',
    duplicate: 'Vous en avez déjà un semblable',
    owned: 'Vous avez déjà ce marqueur',
  },
  messages: {
    duplicate: 'Votre {{marker}} est presque de la même couleur ({{deltaE}}).',
    new: 'Le plus proche des vôtres est {{marker}} ({{deltaE}}).',
    blender: 'Votre {{marker}} est aussi un blender.',
    nothingToCompare: 'Vous n’avez rien de semblable.',
  },
  ink: {
    full: 'Le vôtre est plein.',
    low: 'Le vôtre est presque vide.',
    dry: 'Le vôtre est sec.',
  },
  nearby: 'Également proches',
  noMarkers: 'Ajoutez vos marqueurs et Nibwise vous évitera d’acheter deux fois la même couleur.',
  addToWishlist: 'Je le veux',
  onWishlist: 'Dans la liste',
  bought: 'Je l’ai acheté',
  refilled: 'Je l’ai rechargé',
  checkAnother: 'Suivant',
};
