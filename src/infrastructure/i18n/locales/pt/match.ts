import type { match as english } from '../en/match';

export const match: typeof english = {
  intro: {
    title: 'Encontre qualquer cor nos seus marcadores',
    message: 'Abra uma foto de referência e toque nela para ver seus marcadores mais parecidos.',
    privacy: 'As fotos ficam no seu aparelho e não são salvas',
  },
  tryExample: 'Testar com uma imagem de exemplo',
  hint: {
    title: 'Toque na foto para escolher uma cor',
    message: 'Arraste para ajustar e use dois dedos para ampliar.',
  },
  closestMarkers: 'Seus marcadores mais parecidos',
  bestInCatalog: 'O melhor do catálogo',
  noMarkers: 'Adicione seus marcadores para ver os mais parecidos.',
  keep: 'Fixar',
  isKept: 'Fixada',
  kept: 'Cores fixadas',
  keptLimit: 'Você pode fixar até {{limit}} cores. Remova uma primeiro.',
  removePick: 'Remover {{hex}}',
};
