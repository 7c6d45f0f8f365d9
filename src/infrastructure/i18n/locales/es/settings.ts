import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  appearance: 'Aspecto',
  language: 'Idioma',
  systemLanguage: 'Igual que el dispositivo',
  theme: 'Tema',
  themes: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  about: {
    title: 'Acerca de',
    row: 'Acerca de Nibwise',
    rowHint: 'Gratis, de código abierto e independiente de las marcas',
    version: 'Versión {{version}}',
    independence: {
      title: 'Independiente',
      body: 'Nibwise no está afiliada a ninguna marca de rotuladores ni cuenta con su respaldo. Los nombres de marcas y productos pertenecen a sus titulares.',
    },
    accuracy: {
      title: 'Los colores son aproximados',
      body: 'La mayoría de los colores proceden de las cartas de los fabricantes, no de tinta real. El papel, las capas y la pantalla cambian el resultado, así que prueba antes.',
    },
    privacy: {
      title: 'Privacidad',
      body: 'Tu colección, tus fotos y tus paletas se quedan en este dispositivo. No hay cuentas, anuncios ni rastreo.',
    },
    license: {
      title: 'Licencia',
      body: 'Nibwise es gratuita y de código abierto, con licencia MIT. La tipografía Inter se usa con la SIL Open Font License.',
    },
    credits: {
      title: 'Créditos del catálogo',
      body: 'Los códigos, nombres, colores y sets proceden de estos proyectos públicos de GitHub.',
    },
  },
};
