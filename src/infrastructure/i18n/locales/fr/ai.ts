import type { ai as english } from '../en/ai';

export const ai: typeof english = {
  title: 'IA facultative',
  switch: {
    label: 'Suggestions de l’IA',
    offHint: 'Sans cette option, Nibwise ne se connecte jamais',
    onHint: 'Demandez-les dans l’éditeur de palette',
  },
  disclosure: {
    title: 'Ce qui quitte votre appareil',
    message:
      'Uniquement quand vous demandez une suggestion, et vers le fournisseur de votre choix.',
    ageLimit: 'Vous devez avoir 18 ans ou plus pour utiliser ces services d’IA.',
    onDevice:
      'L’IA sur l’appareil, si elle est disponible, n’envoie aucune de ces données. Le système d’IA d’Android télécharge un modèle et, une fois l’IA activée, envoie ses propres diagnostics d’utilisation à Google.',
    details:
      'Le mode, la scène et le marqueur de base sont des exemples ; ils viennent de la palette en cours. Le fournisseur voit aussi votre clé et votre adresse IP.',
    neverSent: 'Photos, notes et noms ne sont jamais envoyés',
    consent: 'Activer l’IA',
  },
  payload: {
    fields: {
      brands: 'Marque',
      paletteMode: 'Mode de palette',
      scene: 'Scène',
      baseMarker: 'Marqueur de base',
      ownedMarkers: 'Vos codes et valeurs hex',
    },
    freeMode: 'Choix libre',
    none: 'Rien',
  },
  mode: 'Où s’exécute l’IA',
  modes: {
    device: 'Sur l’appareil',
    key: 'Ma propre clé',
  },
  provider: 'Fournisseur',
  providerHints: {
    openrouter: 'Transmet la demande à un modèle de Google, avec votre crédit',
    gemini: 'Va directement chez Google, avec une clé d’AI Studio',
  },
  key: {
    label: 'Clé d’API',
    title: 'Votre clé {{provider}}',
    statuses: {
      saved: 'Enregistrée',
      missing: 'À ajouter',
    },
    hint: 'Créez-en une sur {{keyPageAddress}}',
    replaceHint: 'Une clé est enregistrée. Saisissez-en une autre pour la remplacer.',
    privacy: 'Gardée dans le trousseau, jamais dans une sauvegarde',
    save: 'Enregistrer la clé',
    remove: 'Retirer la clé',
    removal: {
      title: 'Retirer cette clé ?',
      message: 'Elle sera supprimée de cet appareil. Elle restera valide chez {{provider}}.',
      confirm: 'Retirer',
      failed: 'Impossible de retirer la clé. Réessayez.',
    },
    errors: {
      empty: 'Collez ou saisissez votre clé',
      tooLong: 'Une clé compte au plus {{limit}} caractères',
      invalidCharacters: 'Saisissez uniquement la clé, sans espaces, guillemets ni autre texte',
      emptyClipboard: 'Il n’y a rien à coller. Copiez d’abord votre clé.',
      writeFailed: 'Le trousseau n’a pas pu enregistrer la clé. Réessayez.',
    },
  },
  model: {
    title: 'Modèle sur l’appareil',
    statuses: {
      checking: 'Vérification…',
      downloadable: 'Android le télécharge une fois. Il est volumineux : utilisez le Wi-Fi.',
      downloading: 'Téléchargement en cours. Vous pouvez quitter cet écran.',
      available: 'Prêt. Il fonctionne sans connexion.',
    },
    download: 'Télécharger le modèle',
    downloadFailures: {
      noDiskSpace: 'L’espace est insuffisant. Libérez-en et réessayez.',
      interrupted: 'Le téléchargement a échoué. Vérifiez votre connexion et réessayez.',
    },
    unsupported: 'Cet appareil ne peut pas exécuter l’IA lui-même.',
    useKey: 'Utiliser ma propre clé',
  },
  suggestion: {
    button: 'Suggérer avec l’IA',
    pendingHosted: '{{provider}} compose une palette…',
    pendingOnDevice: 'Choix des couleurs sur cet appareil…',
    applied: 'Suggestion de l’IA adaptée à vos marqueurs',
    unchanged: 'Votre palette n’a pas changé.',
    enterKey: 'Saisir une clé',
    openSettings: 'Ouvrir les réglages',
  },
  failures: {
    offline: 'IA indisponible ; les fonctions hors ligne restent utilisables',
    connectionFailed: 'Le fournisseur est injoignable. Vérifiez votre connexion.',
    timeout: 'L’IA a mis trop de temps à répondre.',
    missingKey: 'Ajoutez votre clé d’API pour obtenir des suggestions.',
    keyRejected: 'Le fournisseur a refusé votre clé.',
    noCredit: 'Votre compte chez le fournisseur n’a plus de crédit.',
    rateLimited: 'Vous avez atteint la limite de requêtes du fournisseur. Réessayez plus tard.',
    unsupportedRegion:
      'Ce fournisseur est indisponible dans votre pays ou exige d’activer la facturation.',
    modelNotFound: 'Le fournisseur ne propose pas ce modèle. Essayez l’autre.',
    requestRejected: 'Le service d’IA n’a pas accepté la demande.',
    serverError: 'Le serveur du fournisseur rencontre un problème. Réessayez plus tard.',
    blockedReply: 'Le filtre de contenu de l’IA a bloqué la réponse.',
    truncatedReply: 'La réponse de l’IA a été coupée.',
    emptyReply: 'La réponse de l’IA était vide.',
    malformedReply: 'La réponse de l’IA n’était pas une palette.',
    modelUnavailable: 'Le modèle n’est pas prêt sur cet appareil.',
    modelBusy: 'Le modèle est occupé. Réessayez plus tard en gardant l’application ouverte.',
    noDiskSpace: 'Le modèle a besoin de plus d’espace libre.',
    unexpected: 'L’IA s’est arrêtée sur une erreur inconnue.',
  },
};
