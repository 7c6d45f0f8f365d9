import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Sauvegarde',
  zip: 'Sauvegarder dans un zip',
  lastBackup: 'Dernière sauvegarde : {{date}}',
  noBackup: 'Aucune sauvegarde',
  reminders: {
    missing:
      'Cet appareil contient la seule copie de votre travail. Sa sauvegarde cloud n’inclut pas Nibwise.',
    outdated:
      'Votre dernière sauvegarde date d’au moins un mois. Faites-en une nouvelle pour protéger votre travail récent.',
  },
  ready: 'Où placer la sauvegarde ?',
  saveFile: 'Enregistrer dans un dossier',
  saved: 'Sauvegarde enregistrée',
  shareUnconfirmed:
    'Vérifiez que le fichier est arrivé. Seul l’enregistrement dans un dossier met la date à jour.',
  unreadablePhotos: {
    title_one: '{{count, number}} photo est illisible',
    title_other: '{{count, number}} photos sont illisibles',
    message: 'La sauvegarde contient tout le reste.',
    confirm: 'Continuer',
  },
  copyText: 'Copier au format texte',
  copyTextHint: 'Tout sauf les photos',
  restore: 'Restaurer une sauvegarde',
  fromZip: 'Choisir un fichier zip',
  fromText: 'Coller le texte copié',
  restored: 'Sauvegarde restaurée',
  confirm: {
    title: 'Sauvegarde du {{date}}',
    message:
      'La restauration remplace tout le contenu de Nibwise sur cet appareil, réglages compris. Elle est irréversible.',
    lostPhotos_one:
      '{{count, number}} photo de cet appareil n’est pas dans cette sauvegarde et sera perdue.',
    lostPhotos_other:
      '{{count, number}} photos de cet appareil ne sont pas dans cette sauvegarde et seront perdues.',
    before: 'Avant',
    after: 'Après',
    row: '{{label}} : {{currentCount}} avant, {{restoredCount}} après',
    replace: 'Tout remplacer',
  },
  contents: {
    settings: 'Réglages',
    ownedMarkers: 'Marqueurs',
    customMarkers: 'Marqueurs perso',
    measuredColors: 'Couleurs mesurées',
    palettes: 'Palettes',
    paletteDrafts: 'Brouillon de palette',
    recipes: 'Recettes',
    diaryEntries: 'Entrées du journal',
    favoriteIdeas: 'Idées favorites',
    wishlistItems: 'Liste d’envies',
    printedCharts: 'Nuanciers vierges',
    photos: 'Photos',
  },
  progress: {
    backup: 'Préparation de la sauvegarde…',
    open: 'Vérification de la sauvegarde…',
    restore: 'Restauration…',
    erase: 'Effacement…',
  },
  failed: {
    backup: 'Aucune sauvegarde n’a été faite',
    open: 'Cette sauvegarde est inutilisable. Rien n’a été modifié.',
    restore: 'La restauration a échoué. Rien n’a été modifié.',
    erase: 'Tout n’a pas pu être effacé. Réessayez.',
  },
  errors: {
    unreadableArchive:
      'Ce fichier n’est pas un zip complet. Il est peut-être tronqué ; copiez-le ou téléchargez-le à nouveau.',
    notBackup: 'Ce n’est pas une sauvegarde Nibwise.',
    invalidJson:
      'Les données de la sauvegarde sont tronquées ou abîmées. Si vous les avez collées, recopiez tout le texte.',
    invalidRecord: 'Une partie de cette sauvegarde manque ou a été modifiée. Essayez-en une autre.',
    newerVersion:
      'Cette sauvegarde vient d’une version plus récente de Nibwise. Mettez l’application à jour pour la restaurer.',
    unsafePath:
      'Cette sauvegarde désigne un fichier hors de son dossier de photos ; l’ouvrir serait risqué.',
    archiveTooLarge: 'Une sauvegarde ne peut pas dépasser 4 Go.',
    tooManyEntries: 'Une sauvegarde ne peut pas dépasser 20 000 fichiers.',
    documentTooLarge: 'Une sauvegarde ne peut pas dépasser 20 Mo de données hors photos.',
    insufficientSpace: 'L’espace libre est insuffisant sur cet appareil. Libérez-en et réessayez.',
    clipboardTooSmall:
      'Vos données sont trop volumineuses pour le presse-papiers. Sauvegardez-les dans un zip.',
    unexpected: 'Un fichier n’a pas pu être lu ou écrit. Vérifiez l’espace libre et réessayez.',
  },
  erase: {
    row: 'Effacer toutes les données',
    title: 'Effacer toutes les données ?',
    message:
      'Marqueurs, palettes, recettes, journal, photos, réglages et clés d’IA seront définitivement supprimés de cet appareil. Les sauvegardes enregistrées ailleurs sont conservées.',
    confirm: 'Tout effacer',
  },
  damaged: {
    title: 'Certaines données sont illisibles',
    message:
      'Données concernées : {{contents}}. Tout le reste est là et les données abîmées sont conservées. Vous pouvez restaurer une sauvegarde dans les réglages.',
    acknowledge: 'Compris',
  },
};
