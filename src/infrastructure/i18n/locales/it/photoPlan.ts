import type { photoPlan as english } from '../en/photoPlan';

export const photoPlan: typeof english = {
  open: 'Vedi con i miei pennarelli',
  title: 'Guida al colore',
  views: {
    photo: 'Foto',
    markers: 'Con i miei pennarelli',
  },
  markerLimit: 'Fino a {{limit}} pennarelli',
  hint: 'Toccane uno per vedere dove va',
  fewer: 'Meno pennarelli',
  more: 'Più pennarelli',
  share: '{{percent}}%',
  highlight: 'Dove va {{code}}',
  save: 'Salva palette',
};
