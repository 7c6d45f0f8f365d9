import type { translator as english } from '../en/translator';

export const translator: typeof english = {
  title: 'Traductor de recetas',
  source: {
    any: 'De cualquier marca',
    brand: 'De {{brand}}',
    detect: 'Detectar en el texto',
  },
  target: {
    title: 'Traducir a',
    any: 'A mis rotuladores',
    brand: 'A mis {{brand}}',
    all: 'Todos mis rotuladores',
  },
  input: {
    label: 'Texto de la receta',
    placeholder: 'Pega un tutorial o escribe códigos como E11, E13, E15',
    edit: 'Editar el texto de la receta',
    clear: 'Borrar el texto',
    cleared: 'Texto borrado',
    nothingToPaste: 'No hay nada que pegar. Copia antes una receta.',
  },
  intro: {
    title: 'Sigue cualquier tutorial',
    message:
      'Pégalo tal como está escrito. Nibwise encuentra los códigos y elige tu rotulador más parecido para cada paso.',
    tryExample: 'Probar un ejemplo',
    example: 'Piel: E11, E13 y E15\nBufanda: B02 / B05 / B18',
  },
  noMarkers: {
    title: 'No hay rotuladores a los que traducir',
    message: 'Añade los rotuladores que tienes y cualquier tutorial pasará a tus colores.',
  },
  noCodes: {
    title: 'Aún no se reconoce ningún rotulador',
    message: 'Escribe códigos o nombres de colores, o elige otra marca arriba.',
  },
  reading: 'Leyendo la receta…',
  tooLong: 'El texto supera los {{limit}} caracteres. Pega solo la parte de la receta.',
  tooManyMarkers: 'La receta tiene más de {{limit}} rotuladores. Tradúcela por partes.',
  ambiguous: {
    title: '¿Para qué marca es la receta?',
    message: 'Encaja con varias marcas, y sus colores son distintos.',
  },
  numbering: {
    title: '¿Códigos Ohuhu antiguos o actuales?',
    message: 'La nueva numeración de Ohuhu cambió el color de {{codes}}.',
    current: 'Códigos actuales',
    old: 'Códigos antiguos',
  },
  unknown: {
    title_one: '{{count, number}} código sin reconocer',
    title_other: '{{count, number}} códigos sin reconocer',
    message: 'Toca un código para indicar qué rotulador es.',
    question: '¿Qué rotulador es {{code}}?',
    search: 'Buscar en el catálogo',
  },
  missing: {
    title: 'Falta',
    noMatch: 'No queda un rotulador parecido para este paso',
    noBlender: 'No tienes un mezclador con tinta',
    suggestion: 'Lo cubriría',
  },
  warnings: {
    lighter: '{{code}} es más claro que {{otherCode}}, pero este paso debería ser más oscuro.',
    darker: '{{code}} es más oscuro que {{otherCode}}, pero este paso debería ser más claro.',
    duplicate: '{{code}} ya se usa para {{otherSourceCode}}.',
  },
  replaceHint: 'Toca un paso para usar otro rotulador.',
  replaceTitle: 'Tu rotulador para {{brand}} {{code}}',
  saveAsRecipe: 'Guardar receta',
  saved: {
    matched: '{{marker}} en vez de {{source}}',
    missing: 'Aún sin rotulador para {{source}}',
    original: 'Receta original',
  },
  resetReplacements: 'Volver a las mejores opciones',
};
