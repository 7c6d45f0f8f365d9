import type { photoPlan as english } from '../en/photoPlan';

export const photoPlan: typeof english = {
  open: 'In meinen Markern ansehen',
  title: 'Fotoplan',
  views: {
    photo: 'Foto',
    markers: 'In meinen Markern',
  },
  markerLimit: 'Bis zu {{limit}} Marker',
  hint: 'Antippen zeigt, wo er hingehört',
  fewer: 'Weniger Marker',
  more: 'Mehr Marker',
  share: '{{percent}} %',
  highlight: 'Wo {{code}} hingehört',
  save: 'Als Palette',
};
