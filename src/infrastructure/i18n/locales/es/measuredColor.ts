import type { measuredColor as english } from '../en/measuredColor';

export const measuredColor: typeof english = {
  title: 'Medir {{code}}',
  offer: {
    title: 'Medir el color real',
    withPhoto: 'Dos toques en la foto de tu muestra',
    withoutPhoto: 'Fotografía una muestra para afinar los resultados',
  },
  intro: {
    title: 'Fotografía tu muestra',
    message:
      'Colorea una zona en papel blanco y déjala secar. Fotografíala con luz de día, con algo de papel limpio al lado.',
    wholeChart: 'Medir una carta entera',
  },
  newPhoto: 'Nueva foto',
  paper: {
    title: 'Paso 1 de 2: toca el papel',
    message: 'Elige papel limpio justo al lado de la muestra.',
    redo: 'Volver a tocar el papel',
  },
  ink: {
    title: 'Paso 2 de 2: toca la tinta',
    message: 'Elige una zona uniforme, lejos de los bordes.',
  },
  empty: {
    title: 'Eso parece papel sin tinta',
    message: 'Toca la tinta. Si tu primer toque fue en la tinta, vuelve a elegir el papel.',
  },
  largeChange: {
    title: 'Cambio grande',
    message: 'Comprueba que es la muestra correcta y que tu primer toque fue en papel limpio.',
  },
  entered: 'Introducido',
  difference: 'Diferencia: {{deltaE}}',
  saveHint: 'Al guardarlo, todas las pantallas usarán tu color medido.',
  save: 'Guardar color medido',
  saved_one: '{{count, number}} color medido guardado',
  saved_other: '{{count, number}} colores medidos guardados',
  inUse: 'Tu color medido se usa en todas partes',
  measureAgain: 'Volver a medir',
  removed: 'Color medido eliminado',
};
