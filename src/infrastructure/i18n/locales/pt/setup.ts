import type { setup as english } from '../en/setup';

export const setup: typeof english = {
  tagline: 'Compare, misture e planeje com os marcadores que você tem. Offline e sem conta.',
  start: 'Escolher meus marcadores',
  skip: 'Pular',
  progress: 'Etapa {{step}} de {{total, number}}',
  brandsTitle: 'Quais marcas você tem?',
  searchBrands: 'Buscar marcas',
  noBrand: 'Nenhuma marca ou série do catálogo tem esse nome.',
  ownedCount_one: 'Você tem {{count, number}}',
  ownedCount_other: 'Você tem {{count, number}}',
  ownedOfTotal: 'Você tem {{owned}} de {{total, number}}',
  finishWith_one: 'Concluir com {{count, number}} marcador',
  finishWith_other: 'Concluir com {{count, number}} marcadores',
  finishEmpty: 'Continuar sem marcadores',
  modes: {
    sets: 'Kits',
    singles: 'Avulsos',
  },
  ownAll: 'Toda a série {{series}}',
  setMissing: 'Seu kit não está na lista?',
  tickSingles: 'Marcar um por um',
};
