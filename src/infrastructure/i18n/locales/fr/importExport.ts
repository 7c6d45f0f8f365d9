import type { importExport as english } from '../en/importExport';

export const importExport: typeof english = {
  title: 'Importer et exporter',
  reading: 'Lecture de votre liste…',
  formats: {
    csv: 'Tableau CSV',
    text: 'Liste texte',
  },
  import: {
    title: 'Importer',
    chooseFile: 'Choisir un fichier',
    chooseFileHint: 'Un tableau CSV ou une liste au format texte',
    paste: 'Coller une liste',
    pasteHint: 'Des codes ou des cellules que vous avez copiés',
    note: 'Vous voyez d’abord un aperçu. Un import ne retire jamais de marqueur.',
  },
  help: {
    title: 'Formats acceptés',
    csv: 'Un marqueur par ligne, sous une ligne d’en-têtes. Seul le code est requis. Marque, gamme, nom, hex, niveau d’encre et note de recharge sont facultatifs, dans n’importe quel ordre.',
    text: 'Une marque ou une gamme, suivie de ses codes, séparés par des virgules, des espaces ou des retours à la ligne.',
  },
  export: {
    title: 'Exporter',
    empty: 'Dès que vous aurez des marqueurs, vous pourrez les enregistrer ou les partager ici.',
    format: 'Format',
    hints: {
      csv: 'Pour les tableurs, avec niveaux d’encre et notes.',
      text: 'Pour les messages : codes par gamme, sans encre ni notes.',
    },
    saveFile: 'Enregistrer dans un fichier',
    saved: 'Fichier enregistré',
    failed: 'L’export a échoué. Vérifiez l’espace libre et réessayez.',
    tooLargeToCopy: 'C’est trop pour le presse-papiers. Enregistrez plutôt un fichier.',
  },
  preview: {
    title: 'Aperçu de l’import',
    failureTitle: 'Rien n’a été importé',
    groups: {
      new: 'Nouveaux',
      owned: 'Déjà à vous',
      rejected: 'Rejetés',
    },
    emptyGroups: {
      new: 'Aucun nouveau marqueur dans cette liste.',
      owned: 'Vous n’avez encore aucun de ces marqueurs.',
      rejected: 'Toutes les lignes ont été reconnues.',
    },
    unownedCount_one:
      '{{count, number}} ligne est ignorée, car la liste n’indique pas que vous avez ce marqueur.',
    unownedCount_other:
      '{{count, number}} lignes sont ignorées, car la liste n’indique pas que vous avez ces marqueurs.',
    customMarker: 'Marqueur perso',
    changesTo: 'Devient : {{values}}',
    line: 'Ligne {{lineNumber}}',
    addAsCustom: 'Ajouter comme marqueur perso',
    addAllAsCustom: 'Ajouter {{total, number}} marqueurs perso',
    confirm_one: 'Importer ({{count, number}})',
    confirm_other: 'Importer ({{count, number}})',
    noChanges: 'Rien à importer',
    imported_one: '{{count, number}} marqueur importé',
    imported_other: '{{count, number}} marqueurs importés',
    rejectedCount_one: '{{count, number}} ligne rejetée',
    rejectedCount_other: '{{count, number}} lignes rejetées',
    confirmBoth: 'En ajouter {{newCount}}, en modifier {{updatedCount}}',
    confirmUpdate_one: 'Modifier {{count, number}} marqueur',
    confirmUpdate_other: 'Modifier {{count, number}} marqueurs',
    updated_one: '{{count, number}} marqueur modifié',
    updated_other: '{{count, number}} marqueurs modifiés',
  },
  choices: {
    choose: 'Choisir',
    brand: 'De quelle marque s’agit-il ?',
    brandHint: 'Pour les codes sans marque',
    series: 'Gamme {{brand}}',
    seriesHint: 'Pour les codes sans gamme',
    oldCodes: 'Anciens codes Ohuhu',
    oldCodesHint: 'Certains de ces codes désignaient une autre couleur avant la renumérotation',
  },
  failures: {
    empty:
      'Aucun code trouvé. Copiez d’abord une liste ou choisissez un fichier qui en contient une.',
    tooLarge: 'Cette liste dépasse {{megabytes}} Mo. Divisez-la et importez chaque partie.',
    tooManyRows:
      'Cette liste compte plus de {{rowLimit}} lignes. Divisez-la et importez chaque partie.',
    notUtf8:
      'Ce fichier n’est pas du texte UTF-8. Dans votre tableur, enregistrez-le en « CSV UTF-8 » et réessayez.',
    unreadable:
      'Impossible de lire la liste. Si elle est dans le cloud, téléchargez-la d’abord et réessayez.',
    missingCodeColumn:
      'Aucune colonne ne s’intitule « Code ». Ajoutez des en-têtes comme Marque, Gamme et Code au-dessus de vos marqueurs.',
    invalidQuotes:
      'La ligne {{lineNumber}} contient un guillemet isolé ou non fermé. Corrigez-la et réessayez.',
    lineTooLong:
      'La ligne {{lineNumber}} dépasse {{lengthLimit}} caractères. Divisez-la et réessayez.',
  },
  rejections: {
    missingCode: 'Cette ligne n’a pas de code.',
    missingBrand: 'La marque manque. Choisissez-la ci-dessus.',
    unknownBrand: 'La marque « {{value}} » n’est pas au catalogue.',
    unknownSeries: 'La gamme « {{value}} » n’est pas au catalogue de cette marque.',
    unknownCode: 'Le code « {{value}} » n’est pas au catalogue de cette marque.',
    codeInOtherSeries: 'Le catalogue n’a « {{value}} » que dans une autre gamme de cette marque.',
    unknownInkLevel:
      '« {{value}} » n’est pas un niveau d’encre. Utilisez Plein, Presque vide ou Sec.',
    unknownOwnership: '« {{value}} » n’indique pas si vous l’avez. Utilisez un nombre, oui ou non.',
    noteTooLong: 'La note de recharge dépasse {{noteLimit}} caractères.',
    extraCells:
      'Cette ligne a plus de cellules que d’en-têtes. Mettez entre guillemets le texte contenant une virgule ou un point-virgule.',
    invalidCustomMarker:
      'Un marqueur perso demande une valeur hex, une marque de {{brandLimit}} caractères au plus et un code de {{codeLimit}} au plus. Son nom peut en avoir {{nameLimit}}.',
    conflictingDuplicate:
      'Une ligne précédente contient ce marqueur avec d’autres valeurs. C’est elle qui est utilisée.',
  },
};
