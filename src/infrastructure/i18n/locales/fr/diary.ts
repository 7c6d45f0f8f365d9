import type { diary as english } from '../en/diary';

export const diary: typeof english = {
  newEntry: 'Nouvelle entrée',
  markersUsed: 'Marqueurs utilisés',
  notes: 'Notes',
  empty: {
    title: 'Commencez votre journal de dessin',
    message:
      'Gardez une photo de chaque œuvre avec les marqueurs utilisés, pour toujours retrouver ces couleurs.',
  },
  placeholder: {
    title: 'Vos œuvres, de près',
    message: 'Choisissez une entrée pour voir ses photos, ses marqueurs et ses notes.',
  },
  entry: {
    title: 'Entrée du journal',
    delete: 'Supprimer l’entrée',
    deleted: 'Entrée supprimée',
    missingTitle: 'Entrée introuvable',
    missingMessage: 'Cette entrée n’est plus dans votre journal.',
  },
  editor: {
    editTitle: 'Modifier l’entrée',
    title: 'Titre',
    titlePlaceholder: 'Qu’avez-vous dessiné ?',
    titleRequired: 'Donnez un titre à votre œuvre',
    notesPlaceholder: 'Papier, réussites, idées pour la prochaine fois',
    saved: 'Enregistré dans votre journal',
  },
  date: {
    label: 'Date',
    today: 'Aujourd’hui',
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
  },
  hours: {
    label: 'Heures passées',
    value: '{{hours}} h',
    hint: 'Facultatif. Une heure et demie s’écrit {{example}}.',
    malformed: 'Saisissez un nombre comme 2 ou {{example}}, avec deux décimales au plus',
    tooLarge: 'Saisissez {{limit}} heures au plus',
  },
  rating: {
    label: 'Votre appréciation',
    value: 'Note : {{rating}} sur 5',
    clear: 'Retirer l’appréciation',
  },
  photos: {
    label: 'Photos',
    add: 'Ajouter une photo',
    position: 'Photo {{number}} sur {{total, number}}',
    cover: 'Couverture',
    setCover: 'Utiliser en couverture',
    privacy: 'Vos photos restent sur votre appareil',
    limit:
      'Une entrée contient jusqu’à {{limit}} photos. Retirez-en une pour en ajouter une autre.',
    openHint: 'Ouvre la photo en plein écran',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    zoomIn: 'Agrandir',
    zoomOut: 'Réduire',
    missingMessage:
      'Son fichier est illisible. Modifiez l’entrée pour ajouter de nouveau la photo.',
  },
  palettes: {
    open: 'Depuis une palette',
    emptyTitle: 'Aucune palette enregistrée',
    emptyMessage:
      'Enregistrez-en une dans l’onglet Palettes, puis ajoutez ici tous ses marqueurs d’un geste.',
    backToEntry: 'Revenir à l’entrée',
  },
  metrics: {
    artworkCount: 'Œuvres',
    hours: 'Heures',
    averageRating: 'Note moyenne',
  },
  statistics: {
    title: 'Statistiques',
    byMonth: 'Par mois',
    earlier: 'Mois précédents',
    later: 'Mois suivants',
    mostUsed: 'Marqueurs les plus utilisés',
    neverUsed: 'Jamais utilisés',
    artworkCount_one: '{{count, number}} œuvre',
    artworkCount_other: '{{count, number}} œuvres',
    noneUsed: 'Indiquez les marqueurs dans vos entrées pour voir ici vos préférés.',
    allUsed: 'Vous avez utilisé tous vos marqueurs.',
    noneOwned: 'Ajoutez vos marqueurs pour voir ceux qu’il vous reste à essayer.',
  },
};
