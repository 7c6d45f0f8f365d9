import type { blends as english } from '../en/blends';

export const blends: typeof english = {
  intro:
    'Clair, moyen et foncé avec vos marqueurs. Touchez un dégradé pour l’ouvrir sur le chevalet.',
  bestTrio: 'Meilleur trio avec {{code}}',
  trioTitle: 'Dégradé {{light}}, {{mid}}, {{dark}}',
  makerNumbering: 'Numérotation du fabricant',
  saveRecipe: 'Créer la recette',
  completes: 'Compléterait ce dégradé',
  recipeSteps:
    '1. Remplissez toute la forme avec {{light}}.\n2. Tant que c’est humide, posez {{dark}} dans les ombres.\n3. Adoucissez le bord avec {{mid}}.\n4. Repassez sur l’ensemble avec {{light}}.',
  empty: {
    title: 'Pas encore de dégradé ici',
    message: 'Un dégradé demande des marqueurs clairs et foncés d’une teinte voisine.',
  },
  loading: 'Recherche des dégradés…',
};
