import type { photoPlan as english } from '../en/photoPlan';

export const photoPlan: typeof english = {
  open: 'Mit meinen Markern ansehen',
  title: 'Malplan',
  views: {
    photo: 'Foto',
    markers: 'Meine Marker',
  },
  markerLimit: 'Bis zu {{limit}} Marker',
  hint: 'Antippen zeigt, wo er hingehört',
  fewer: 'Weniger Marker',
  more: 'Mehr Marker',
  share: '{{percent}} %',
  highlight: 'Wo {{code}} hingehört',
  save: 'Speichern',
};
