import type { setup as english } from '../en/setup';

export const setup: typeof english = {
  tagline: 'Abbina, sfuma e progetta con i pennarelli che hai. Offline e senza account.',
  start: 'Scegli i tuoi pennarelli',
  skip: 'Salta',
  progress: 'Passo {{step}} di {{total, number}}',
  brandsTitle: 'Quali marche hai?',
  searchBrands: 'Cerca marche',
  noBrand: 'Nessuna marca o serie del catalogo ha questo nome.',
  ownedCount_one: 'Ne hai {{count, number}}',
  ownedCount_other: 'Ne hai {{count, number}}',
  ownedOfTotal: 'Ne hai {{owned}} su {{total, number}}',
  finishWith_one: 'Termina con {{count, number}} pennarello',
  finishWith_other: 'Termina con {{count, number}} pennarelli',
  finishEmpty: 'Continua senza pennarelli',
  modes: {
    sets: 'Set',
    singles: 'Singoli',
  },
  ownAll: 'Tutta la serie {{series}}',
  setMissing: 'Il tuo set non è in elenco?',
  tickSingles: 'Spunta i pennarelli uno a uno',
};
