import type { photoPlan as english } from '../en/photoPlan';

export const photoPlan: typeof english = {
  open: 'Ver com meus marcadores',
  title: 'Guia de pintura',
  views: {
    photo: 'Foto',
    markers: 'Com meus marcadores',
  },
  markerLimit: 'Até {{limit}} marcadores',
  hint: 'Toque em um para ver onde vai',
  fewer: 'Menos marcadores',
  more: 'Mais marcadores',
  share: '{{percent}}%',
  highlight: 'Onde vai {{code}}',
  save: 'Salvar paleta',
};
