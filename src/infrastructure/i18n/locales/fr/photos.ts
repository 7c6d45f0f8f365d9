import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  takePhoto: 'Prendre une photo',
  choosePhoto: 'Choisir une photo',
  removePhoto: 'Retirer la photo',
  saved: 'Photo enregistrée',
  removed: 'Photo retirée',
  missing: 'Cette photo est introuvable',
  reading: 'Lecture de la photo…',
  notSaved: 'Cette photo reste sur votre appareil et n’est pas enregistrée',
  errors: {
    cameraUnavailable: 'Aucun appareil photo disponible. Choisissez plutôt une photo.',
    unreadable: 'Impossible de lire cette photo. Essayez-en une autre.',
    failed: 'Impossible de traiter la photo. Libérez de l’espace et réessayez.',
  },
  permission: {
    title: 'L’accès à l’appareil photo est désactivé',
    message:
      'Nibwise a besoin de l’appareil photo pour photographier des couleurs. Les photos ne quittent jamais votre appareil. Autorisez l’accès dans les réglages ou choisissez une photo existante.',
    openSettings: 'Ouvrir les réglages',
  },
  sampler: {
    label: 'Photo où prélever une couleur',
    move: {
      left: 'Vers la gauche',
      right: 'Vers la droite',
      up: 'Vers le haut',
      down: 'Vers le bas',
    },
  },
  lighting: {
    fix: 'Corriger la lumière',
    fixed: 'Lumière corrigée',
    skip: 'Garder la lumière telle quelle',
    instruction: 'Touchez du papier blanc sur la photo',
    clipped:
      'Ce point est surexposé. Touchez du papier sans reflet ou prenez une photo plus sombre.',
    tooDark: 'Ce point est trop sombre pour du papier blanc. Touchez une zone plus claire.',
  },
};
