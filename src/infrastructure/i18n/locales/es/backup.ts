import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Copia de seguridad',
  zip: 'Guardar copia en un zip',
  lastBackup: 'Última copia: {{date}}',
  noBackup: 'Aún no hay copia',
  reminders: {
    missing:
      'Este dispositivo guarda la única copia de tu trabajo. Su copia en la nube no incluye Nibwise.',
    outdated:
      'Tu última copia tiene al menos un mes. Haz una nueva para proteger tu trabajo reciente.',
  },
  ready: '¿Dónde guardamos la copia?',
  saveFile: 'Guardar en una carpeta',
  saved: 'Copia guardada',
  shareUnconfirmed:
    'Comprueba que el archivo ha llegado. La fecha solo cambia al guardar en una carpeta.',
  unreadablePhotos: {
    title_one: 'No se pudo leer {{count, number}} foto',
    title_other: 'No se pudieron leer {{count, number}} fotos',
    message: 'La copia contiene todo lo demás.',
    confirm: 'Continuar',
  },
  copyText: 'Copiar como texto',
  copyTextHint: 'Todo menos las fotos',
  restore: 'Restaurar una copia',
  fromZip: 'Elegir un archivo zip',
  fromText: 'Pegar el texto copiado',
  restored: 'Copia restaurada',
  confirm: {
    title: 'Copia del {{date}}',
    message:
      'Al restaurar se sustituye todo lo que hay en Nibwise en este dispositivo, incluidos los ajustes. No se puede deshacer.',
    lostPhotos_one:
      '{{count, number}} foto de este dispositivo no está en esta copia y se perderá.',
    lostPhotos_other:
      '{{count, number}} fotos de este dispositivo no están en esta copia y se perderán.',
    before: 'Ahora',
    after: 'Después',
    row: '{{label}}: {{currentCount}} ahora, {{restoredCount}} después',
    replace: 'Sustituir mis datos',
  },
  contents: {
    settings: 'Ajustes',
    ownedMarkers: 'Rotuladores',
    customMarkers: 'Rotuladores propios',
    measuredColors: 'Colores medidos',
    palettes: 'Paletas',
    paletteDrafts: 'Borrador de paleta',
    recipes: 'Recetas',
    diaryEntries: 'Entradas del diario',
    favoriteIdeas: 'Ideas favoritas',
    wishlistItems: 'Lista de deseos',
    printedCharts: 'Cartas en blanco',
    photos: 'Fotos',
  },
  progress: {
    backup: 'Preparando la copia…',
    open: 'Comprobando la copia…',
    restore: 'Restaurando…',
    erase: 'Borrando…',
  },
  failed: {
    backup: 'No se hizo la copia',
    open: 'No se puede usar esta copia. No ha cambiado nada.',
    restore: 'No se pudo restaurar. No ha cambiado nada.',
    erase: 'No se pudo borrar todo. Inténtalo de nuevo.',
  },
  errors: {
    unreadableArchive:
      'Este archivo no es un zip completo. Puede que esté cortado; cópialo o descárgalo de nuevo.',
    notBackup: 'Esto no es una copia de Nibwise.',
    invalidJson:
      'Los datos de la copia están cortados o dañados. Si los has pegado, vuelve a copiar todo el texto.',
    invalidRecord: 'A esta copia le falta una parte o se ha modificado. Prueba con otra.',
    newerVersion:
      'Esta copia se hizo con una versión más reciente de Nibwise. Actualiza la app para restaurarla.',
    unsafePath:
      'Esta copia apunta a un archivo fuera de su carpeta de fotos, así que no es seguro abrirla.',
    archiveTooLarge: 'Una copia puede ocupar 4 GB como máximo.',
    tooManyEntries: 'Una copia puede tener 20.000 archivos como máximo.',
    documentTooLarge: 'Una copia puede tener 20 MB de datos como máximo, sin contar las fotos.',
    insufficientSpace:
      'No hay espacio suficiente en este dispositivo. Libera espacio e inténtalo de nuevo.',
    clipboardTooSmall: 'Tus datos no caben en el portapapeles. Guarda la copia en un zip.',
    unexpected:
      'No se pudo leer o escribir un archivo. Revisa el espacio libre e inténtalo de nuevo.',
  },
  erase: {
    row: 'Borrar todos los datos',
    title: '¿Borrar todos los datos?',
    message:
      'Tus rotuladores, paletas, recetas, diario, fotos, ajustes y claves de IA se borrarán de este dispositivo para siempre. Las copias guardadas en otro lugar se conservan.',
    confirm: 'Borrar todo',
  },
  damaged: {
    title: 'No se pudieron leer algunos datos',
    message:
      'Afecta a: {{contents}}. Todo lo demás sigue aquí y los datos dañados se conservan. Puedes restaurar una copia en Ajustes.',
    acknowledge: 'Entendido',
  },
};
