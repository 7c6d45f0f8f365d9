import type { tools as english } from '../en/tools';

export const tools: typeof english = {
  groups: {
    draw: 'Dessiner',
    shop: 'Acheter',
    collection: 'Collection',
  },
  items: {
    ColorMap: {
      title: 'Carte des couleurs',
      hint: 'Repérez les manques de votre collection',
    },
    Translator: {
      title: 'Traducteur de recettes',
      hint: 'Adaptez un tutoriel à vos marqueurs',
    },
    Blends: {
      title: 'Dégradés',
      hint: 'Vos trios clair, moyen et foncé',
    },
    Recipes: {
      title: 'Recettes',
      hint: 'Vos dégradés enregistrés, pas à pas',
    },
    BuyCheck: {
      title: 'Avant d’acheter',
      hint: 'Ai-je déjà cette couleur ?',
    },
    ShoppingList: {
      title: 'Liste d’achats',
      hint: 'Envies, recharges et prochains achats',
    },
    SwatchChart: {
      title: 'Nuancier',
      hint: 'Imprimez-le en couleur ou vierge',
    },
    ChartReader: {
      title: 'Scanner un nuancier',
      hint: 'Mesurez vos vraies encres sur une photo',
    },
    CustomMarkerEditor: {
      title: 'Ajouter un marqueur perso',
      hint: 'Pour une marque absente du catalogue',
    },
    ImportExport: {
      title: 'Importer et exporter',
      hint: 'CSV ou texte',
    },
  },
};
