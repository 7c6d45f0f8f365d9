import type { importExport as english } from '../en/importExport';

export const importExport: typeof english = {
  title: 'Importar y exportar',
  reading: 'Leyendo tu lista…',
  formats: {
    csv: 'Tabla CSV',
    text: 'Lista de texto',
  },
  import: {
    title: 'Importar',
    chooseFile: 'Elegir un archivo',
    chooseFileHint: 'Una tabla CSV o una lista de texto',
    paste: 'Pegar una lista',
    pasteHint: 'Códigos o celdas que hayas copiado',
    note: 'Primero verás una vista previa. Importar nunca quita un rotulador.',
  },
  help: {
    title: 'Formatos admitidos',
    csv: 'Un rotulador por fila, bajo una fila de encabezados. Solo el código es obligatorio. Marca, serie, nombre, hex, nivel de tinta y nota de recarga son opcionales, en cualquier orden.',
    text: 'Una marca o serie, seguida de sus códigos. Sepáralos con comas, espacios o saltos de línea.',
  },
  export: {
    title: 'Exportar',
    empty: 'Cuando tengas rotuladores, podrás guardarlos o compartirlos aquí.',
    format: 'Formato',
    hints: {
      csv: 'Para hojas de cálculo, con niveles de tinta y notas.',
      text: 'Para mensajes: códigos por serie, sin tinta ni notas.',
    },
    saveFile: 'Guardar como archivo',
    saved: 'Archivo guardado',
    failed: 'No se pudo exportar. Comprueba el espacio libre e inténtalo de nuevo.',
    tooLargeToCopy: 'Es demasiado para el portapapeles. Guárdalo como archivo.',
  },
  preview: {
    title: 'Vista previa',
    failureTitle: 'No se ha importado nada',
    groups: {
      new: 'Nuevos',
      owned: 'Ya los tienes',
      rejected: 'Rechazados',
    },
    emptyGroups: {
      new: 'No hay rotuladores nuevos en esta lista.',
      owned: 'Aún no tienes ninguno de estos rotuladores.',
      rejected: 'Se han reconocido todas las filas.',
    },
    unownedCount_one:
      'Se omite {{count, number}} fila porque la lista no indica que tengas ese rotulador.',
    unownedCount_other:
      'Se omiten {{count, number}} filas porque la lista no indica que tengas esos rotuladores.',
    customMarker: 'Rotulador propio',
    changesTo: 'Cambia a: {{values}}',
    line: 'Línea {{lineNumber}}',
    addAsCustom: 'Añadir como rotulador propio',
    addAllAsCustom: 'Añadir {{total, number}} como rotuladores propios',
    confirm_one: 'Importar {{count, number}}',
    confirm_other: 'Importar {{count, number}}',
    noChanges: 'Nada que importar',
    imported_one: '{{count, number}} rotulador importado',
    imported_other: '{{count, number}} rotuladores importados',
    rejectedCount_one: '{{count, number}} fila rechazada',
    rejectedCount_other: '{{count, number}} filas rechazadas',
    confirmBoth: 'Añadir {{newCount}}, actualizar {{updatedCount}}',
    confirmUpdate_one: 'Actualizar {{count, number}} rotulador',
    confirmUpdate_other: 'Actualizar {{count, number}} rotuladores',
    updated_one: '{{count, number}} rotulador actualizado',
    updated_other: '{{count, number}} rotuladores actualizados',
  },
  choices: {
    choose: 'Elegir',
    brand: '¿De qué marca son?',
    brandHint: 'Para los códigos sin marca',
    series: 'Serie de {{brand}}',
    seriesHint: 'Para los códigos sin serie',
    oldCodes: 'Códigos antiguos de Ohuhu',
    oldCodesHint: 'Algunos de estos códigos eran otro color antes de la nueva numeración',
  },
  failures: {
    empty: 'No se han encontrado códigos. Copia antes una lista o elige un archivo que tenga una.',
    tooLarge: 'Esta lista supera los {{megabytes}} MB. Divídela e importa las partes.',
    tooManyRows: 'Esta lista tiene más de {{rowLimit}} filas. Divídela e importa las partes.',
    notUtf8:
      'Este archivo no es texto UTF-8. Guárdalo como «CSV UTF-8» en tu hoja de cálculo e inténtalo de nuevo.',
    unreadable:
      'No se pudo leer la lista. Si está en la nube, descárgala antes e inténtalo de nuevo.',
    missingCodeColumn:
      'Ninguna columna se titula «Código». Añade encabezados como Marca, Serie y Código sobre tus rotuladores.',
    invalidQuotes:
      'La línea {{lineNumber}} tiene comillas sueltas o sin cerrar. Corrígela e inténtalo de nuevo.',
    lineTooLong:
      'La línea {{lineNumber}} supera los {{lengthLimit}} caracteres. Divídela e inténtalo de nuevo.',
  },
  rejections: {
    missingCode: 'Esta línea no tiene ningún código.',
    missingBrand: 'Falta la marca. Elígela arriba.',
    unknownBrand: 'La marca «{{value}}» no está en el catálogo.',
    unknownSeries: 'La serie «{{value}}» no está en el catálogo de esta marca.',
    unknownCode: 'El código «{{value}}» no está en el catálogo de esta marca.',
    codeInOtherSeries: 'El catálogo solo tiene «{{value}}» en otra serie de esta marca.',
    unknownInkLevel: '«{{value}}» no es un nivel de tinta. Usa Lleno, Queda poco o Seco.',
    unknownOwnership: '«{{value}}» no indica si lo tienes. Usa un número, sí o no.',
    noteTooLong: 'La nota de recarga supera los {{noteLimit}} caracteres.',
    extraCells:
      'Esta fila tiene más celdas que encabezados. Pon entre comillas el texto con coma o punto y coma.',
    invalidCustomMarker:
      'Un rotulador propio necesita un valor hex, una marca de hasta {{brandLimit}} caracteres y un código de hasta {{codeLimit}}. El nombre puede tener {{nameLimit}}.',
    conflictingDuplicate:
      'Una línea anterior tiene este rotulador con otros valores. Se usa la anterior.',
  },
};
