import type { photoPlan as english } from '../en/photoPlan';

export const photoPlan: typeof english = {
  open: 'Voir avec mes marqueurs',
  title: 'Mise en couleur',
  views: {
    photo: 'Photo',
    markers: 'Avec mes marqueurs',
  },
  markerLimit: 'Jusqu’à {{limit}} marqueurs',
  hint: 'Touchez-en un pour le situer',
  fewer: 'Moins de marqueurs',
  more: 'Plus de marqueurs',
  share: '{{percent}} %',
  highlight: 'Où appliquer {{code}}',
  save: 'Enregistrer',
};
