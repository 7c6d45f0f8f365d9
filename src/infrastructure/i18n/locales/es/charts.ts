import type { charts as english } from '../en/charts';

export const charts: typeof english = {
  title: 'Carta de colores',
  chartNumber: 'Carta {{number}}',
  pageNumber: 'Página {{number}} de {{total, number}}',
  pageCount_one: '{{count, number}} página',
  pageCount_other: '{{count, number}} páginas',
  preview: 'Vista previa de la página',
  previousPage: 'Página anterior',
  nextPage: 'Página siguiente',
  style: 'Tipo de carta',
  styles: {
    filled: 'En color',
    blank: 'En blanco',
  },
  styleHints: {
    filled:
      'Tu colección de un vistazo, para la mesa o la tienda. Los colores impresos solo se aproximan a la tinta real.',
    blank:
      'Imprime a una cara en tu papel de dibujo. Coloréala y fotografíala para medir tus tintas.',
  },
  scope: 'Rotuladores incluidos',
  paperSize: 'Tamaño de papel',
  paperSizes: {
    a4: 'A4',
    letter: 'Carta (EE. UU.)',
  },
  print: 'Imprimir',
  printFailed: 'No se pudo imprimir la carta. Inténtalo de nuevo.',
  openReader: 'Leer carta',
  empty: {
    title: 'Aún no hay colores que imprimir',
    message:
      'Añade tus rotuladores para imprimirlos en una carta, en color o en blanco para pintarla a mano.',
  },
  sheet: {
    footer: 'Nibwise · {{page}}',
    instruction:
      'Rellena cada casilla sin salirte. Con la tinta seca, fotografía la página en Nibwise con los cuatro puntos a la vista.',
  },
  reader: {
    title: 'Leer una carta',
    printBlank: 'Imprimir una carta en blanco',
    printedCharts: 'Tus cartas en blanco',
    progress: 'Medidos: {{measured}} de {{total, number}}',
    noCharts: {
      title: 'Empieza con una carta en blanco',
      message:
        'Imprímela, colorea las casillas y fotografía cada página. Nibwise usará tu tinta real en vez de las cartas de los fabricantes.',
    },
    intro: {
      title: 'Fotografía una página coloreada',
      message:
        'Ponla plana con luz de día uniforme, sin flash. Llena el encuadre y deja a la vista los cuatro puntos negros.',
    },
  },
  align: {
    photoLabel: 'Foto de la página con cuatro anillos en las esquinas',
    confirm: 'Leer los colores',
    titles: {
      offMarks: 'Arrastra cada anillo a un punto negro',
      unknownPage: 'No se reconoce esta página',
    },
    messages: {
      aligned:
        'Página reconocida. Comprueba que la cuadrícula coincide con las casillas y arrastra un anillo para corregirla.',
      offMarks:
        'El anillo encaja al soltarlo cerca del punto de una esquina. Si no lo hace, haz una foto más cercana y nítida.',
      unknownPage:
        'Comprueba que los anillos están en los puntos de las esquinas, o fotografía la página plana más de cerca. Una carta de otro dispositivo solo se lee si restauras su copia de seguridad.',
    },
  },
  review: {
    legend: 'A la izquierda, el color actual; a la derecha, tu tinta.',
    nothingRead: 'No se pudo leer ningún color',
    skipped_one: '{{count, number}} casilla omitida: {{codes}}',
    skipped_other: '{{count, number}} casillas omitidas: {{codes}}',
    skipReasons: {
      empty: 'Sin colorear, o tinta demasiado clara para distinguirla del papel.',
      clipped:
        'Ahí el papel está sobreexpuesto. Haz una foto más oscura, sin flash ni filtro de escáner.',
      tooDark: 'Ahí el papel está demasiado oscuro. Haz una foto con más luz.',
      uneven: 'Ahí una sombra o una mancha cubre el papel. Haz una foto con luz uniforme.',
    },
    largeChanges_one: '{{count, number}} cambio grande',
    largeChanges_other: '{{count, number}} cambios grandes',
    largeChangeHint: '¿Era el rotulador correcto? Un cambio grande solo se guarda si lo marcas.',
    adjust: 'Ver foto',
    save_one: 'Guardar {{count, number}} color',
    save_other: 'Guardar {{count, number}} colores',
    reading: 'Leyendo los colores…',
  },
};
