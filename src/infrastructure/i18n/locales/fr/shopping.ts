import type { shopping as english } from '../en/shopping';

export const shopping: typeof english = {
  wishlist: {
    toggle: '{{code}} dans la liste d’envies',
    added: '{{code}} ajouté à votre liste d’envies',
    removed: '{{code}} retiré de votre liste d’envies',
    title: 'Liste d’envies',
    add: 'Ajouter à la liste d’envies',
    remove: 'Retirer {{code}} de la liste d’envies',
    tick: 'J’ai acheté {{code}}',
  },
  title: 'Liste d’achats',
  views: {
    items: 'Ma liste',
    buyNext: 'Suggestions',
    sets: 'Coffrets',
  },
  tickHint: 'Cochez un marqueur une fois acheté ou rechargé.',
  empty: {
    title: 'Rien à acheter pour l’instant',
    message:
      'Touchez le cœur des marqueurs qui vous font envie. Ceux qui sont presque vides ou secs s’ajoutent ici tout seuls.',
    action: 'Voir les suggestions',
  },
  refills: {
    title: 'Recharges',
    tick: 'J’ai rechargé {{code}}',
    refilled: '{{code}} est de nouveau plein',
  },
  buyNext: {
    hint: 'Ce qui enrichirait le plus votre collection, par ordre d’intérêt.',
    loading: 'Comparaison de {{brand}} avec vos marqueurs…',
    nearest: {
      noGoodMatch: 'Vous n’avez rien de semblable.',
      rough: 'Votre {{marker}} ne fait que s’en approcher.',
      close: 'Votre {{marker}} est proche, sans être identique.',
      nearIdentical: 'À une nuance près de votre {{marker}}.',
    },
    improves_one: 'Vous rapproche de {{count, number}} autre couleur.',
    improves_other: 'Vous rapproche de {{count, number}} autres couleurs.',
    noMarkers: {
      title: 'Ajoutez des marqueurs pour obtenir des suggestions',
      message:
        'Nibwise regarde ce que vous avez et trouve les couleurs qui vous apporteraient le plus.',
    },
    complete: {
      title: 'Vous avez toutes les couleurs {{brand}}',
      message: 'Choisissez une autre marque ci-dessus pour voir ce qu’elle apporterait.',
    },
    rank: 'Choix {{rank}}',
  },
  sets: {
    verdicts: {
      new: 'Nouveaux',
      duplicate: 'Quasi-doublons',
      owned: 'Déjà à vous',
    },
    like: 'Comme votre {{marker}}',
    bought: 'J’ai acheté ce coffret',
    none: 'Le catalogue ne contient aucun coffret {{brand}}. Vous pouvez vérifier ses marqueurs un par un.',
  },
};
