import type { palettes as english } from '../en/palettes';

export const palettes: typeof english = {
  saved: '«{{name}}» guardada en Paletas',
  deleted: '«{{name}}» eliminada',
  save: 'Guardar paleta',
  rename: 'Cambiar nombre',
  duplicate: 'Duplicar',
  shareAsText: 'Compartir como texto',
  copyAsText: 'Copiar como texto',
  minMarkerCount:
    'Las paletas se crean con tus propios rotuladores. Necesitas al menos {{limit}} colores con tinta.',
  sources: {
    scheme: 'Armonía',
    scene: 'Escena',
    photo: 'Foto',
    import: 'Importada',
    ai: 'Sugerencia de IA',
    idea: 'Idea',
  },
  schemes: {
    complementary: {
      name: 'Complementaria',
      description: 'Tonos opuestos, para el máximo contraste',
    },
    analogous: {
      name: 'Análoga',
      description: 'Tonos vecinos que se funden con facilidad',
    },
    triad: {
      name: 'Tríada',
      description: 'Tres tonos equidistantes, vivos y equilibrados',
    },
    split: {
      name: 'Complementaria dividida',
      description: 'Los vecinos del tono opuesto, un contraste más suave',
    },
    tetrad: {
      name: 'Tétrada',
      description: 'Dos pares de opuestos, ricos y coloridos',
    },
    monochrome: {
      name: 'Monocromática',
      description: 'Un solo tono, de claro a oscuro',
    },
  },
  name: {
    label: 'Nombre',
    hint: 'Se ve en tu lista y al compartirla',
    required: 'Escribe un nombre',
    untitled: 'Nueva paleta',
    photo: 'Paleta de foto',
    copySuffix: '(copia)',
  },
  list: {
    title: 'Tus paletas',
    searchPlaceholder: 'Nombre o código de rotulador',
    noResults: 'Ninguna paleta tiene ese nombre ni ese código.',
    unavailableCount_one: '{{count, number}} te falta o está seco',
    unavailableCount_other: '{{count, number}} te faltan o están secos',
    empty: {
      title: 'Aún no hay paletas',
      message: 'Empieza con una armonía, una escena o una foto. Cada color será un rotulador tuyo.',
      action: 'Explorar escenas',
    },
    noSelection: {
      title: 'Elige una paleta',
      message: 'Edítala aquí, revísala en gris o ponla en el caballete.',
    },
  },
  draft: {
    status: 'Borrador sin guardar',
    title: '¿Continuar con el borrador?',
    message: '«{{name}}» tiene cambios sin guardar.',
    continue: 'Continuar',
  },
  picker: {
    title: 'Armonía de color',
    base: 'Rotulador base',
    change: 'Cambiar',
    changeBase: 'Cambiar el rotulador base',
    schemes: 'Con tus rotuladores',
  },
  photo: {
    title: 'Paleta a partir de una foto',
    transparent: 'Esta imagen es transparente y no tiene colores. Prueba con otra.',
  },
  editor: {
    regenerate: 'Regenerar',
    undo: 'Deshacer el último cambio',
    shareOrRename: 'Compartir o cambiar nombre',
    base: 'Base',
    lock: 'Bloquear {{code}}',
    add: 'Añadir un color',
    full: 'Una paleta admite hasta {{limit}} colores',
    replace: 'Sustituir',
    replaceMarker: 'Sustituir {{code}}',
    useMarker: 'Usar {{code}}',
    moveUp: 'Subir',
    moveDown: 'Bajar',
    markerDetails: 'Detalles del rotulador',
    remove: 'Quitar de la paleta',
    colorCount: 'Número de colores',
    relatedScenes: 'Escenas parecidas',
    greyView: 'Gris',
    similarTo: 'Se confunde con {{codes}}',
  },
  notes: {
    tooFewMarkers: 'Añade rotuladores para crear paletas',
    allLocked: 'Todos los colores están bloqueados. Desbloquea uno para regenerar.',
    noAlternative: 'No tienes otro rotulador que encaje, así que no hay nada que regenerar.',
    greyBase:
      'Un gris no tiene tono, así que todas las armonías dan grises más claros y más oscuros.',
  },
  vision: {
    chip: 'Visión',
    title: 'Visión del color',
    normal: {
      name: 'Visión típica',
      description: 'Sin simulación',
    },
    protanopia: {
      name: 'Protanopía',
      description: 'Ceguera al rojo',
    },
    deuteranopia: {
      name: 'Deuteranopía',
      description: 'Ceguera al verde',
    },
    tritanopia: {
      name: 'Tritanopía',
      description: 'Ceguera al azul',
    },
    achromatopsia: {
      name: 'Acromatopsia',
      description: 'Sin visión del color',
    },
  },
  import: {
    title: 'Importar una paleta',
    action: 'Importar',
    label: 'Texto de la paleta',
    hint: 'Puedes pegar el mensaje completo',
    emptyClipboard: 'No hay texto en el portapapeles',
    fallback: 'Sustituye a {{code}} (desconocido)',
    empty: {
      title: '¿Te han enviado una paleta?',
      message: 'Pega el texto para ver sus rotuladores, y cuáles tienes, antes de guardarla.',
    },
    errors: {
      textTooLong: 'El texto es demasiado largo. Usa como máximo {{textLimit}} caracteres.',
      missingHeader: 'No hay ninguna paleta. Incluye la línea que empieza por «PALETTE v1|».',
      multipleHeaders: 'El texto contiene varias paletas. Pégalas de una en una.',
      newerVersion:
        'Esta paleta viene de una versión más reciente de Nibwise. Actualiza la app para importarla.',
      nameTooLong:
        'El nombre de la paleta es demasiado largo. Acórtalo a {{nameLimit}} caracteres.',
      noColors: 'No hay colores. Cada uno va en su propia línea, como marca-serie:CÓDIGO|#RRGGBB.',
    },
    skipped: {
      malformed_one: 'Se omite {{count, number}} línea ilegible.',
      malformed_other: 'Se omiten {{count, number}} líneas ilegibles.',
      duplicate_one: 'Se omite {{count, number}} color repetido.',
      duplicate_other: 'Se omiten {{count, number}} colores repetidos.',
      overLimit_one: 'Se omite {{count, number}} color que supera el límite de {{limit}}.',
      overLimit_other: 'Se omiten {{count, number}} colores que superan el límite de {{limit}}.',
      unmatched_one:
        'Se omite {{count, number}} código desconocido: no te queda ningún rotulador que lo sustituya.',
      unmatched_other:
        'Se omiten {{count, number}} códigos desconocidos: no te quedan rotuladores que los sustituyan.',
    },
  },
  missing: {
    title: 'Esta paleta se ha eliminado',
    message: 'Ya no está entre tus paletas guardadas.',
  },
};
