import type { photoPlan as english } from '../en/photoPlan';

export const photoPlan: typeof english = {
  open: 'Ver con mis rotuladores',
  title: 'Guía de color',
  views: {
    photo: 'Foto',
    markers: 'Con mis rotuladores',
  },
  markerLimit: 'Hasta {{limit}} rotuladores',
  hint: 'Toca uno para ver dónde va',
  fewer: 'Menos rotuladores',
  more: 'Más rotuladores',
  share: '{{percent}} %',
  highlight: 'Dónde va {{code}}',
  save: 'Guardar paleta',
};
