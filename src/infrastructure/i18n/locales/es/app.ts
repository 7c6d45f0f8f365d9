import type { app as english } from '../en/app';

export const app: typeof english = {
  tabs: {
    colors: 'Colores',
    match: 'Comparar',
    palettes: 'Paletas',
    tools: 'Utilidades',
    ideas: 'Ideas',
  },
  writeFailed: {
    title: 'Tus últimos cambios aún no se han guardado',
    message: 'Libera espacio e inténtalo de nuevo antes de cerrar la app.',
  },
  readFailed: {
    title: 'No se pudieron abrir tus datos',
    message: 'No se ha cambiado ni borrado nada. Inténtalo de nuevo o reinicia el dispositivo.',
  },
  newerVersion: {
    title: 'Actualiza Nibwise',
    message:
      'Tus datos se guardaron con una versión más reciente de la app. Están intactos y se abrirán tras actualizar.',
  },
  crashed: {
    title: 'Algo ha salido mal',
    message: 'No se pudo mostrar esta pantalla. Todo lo que guardaste está a salvo.',
  },
};
