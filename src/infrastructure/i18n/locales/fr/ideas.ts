import type { ideas as english } from '../en/ideas';

export const ideas: typeof english = {
  viewLabel: 'Affichage',
  views: {
    ideas: 'Idées',
    diary: 'Journal',
  },
};
